import { t } from 'i18next';

import type { Device } from '@/api/types';

import { joinDetails } from './text';

type LockProblem = 'unlocked' | 'jammed' | 'offline' | 'unknown';

/** In order of urgency. */
const LOCK_PROBLEMS: [LockProblem, (lock: Device) => boolean][] = [
  ['jammed', ({ online, lockState }) => online && lockState?.jammed === true],
  ['unlocked', ({ online, lockState }) => online && lockState?.bolt === 'unlocked'],
  ['offline', ({ online }) => !online],
  ['unknown', ({ lockState }) => !lockState?.bolt],
];

export interface HomeSummary {
  title: string;
  detail: string;
  /** A problem with any lock takes precedence over the lights. */
  status: 'lockProblem' | 'lit' | 'unlit';
  /** The lock that the title calls unlocked. */
  unlockedLock?: Device;
}

export function summarizeHome(devices: Device[]): HomeSummary {
  const locks = devices.filter(({ type }) => type === 'lock');
  const switches = devices.filter(({ type }) => type === 'switch');
  const lights = describeLights(switches);
  const status = switches.some(isSwitchOn) ? 'lit' : 'unlit';
  if (locks.length === 0) return { title: lights, detail: '', status };

  const insecureLocks = locks.filter((lock) => LOCK_PROBLEMS.some(([, hasProblem]) => hasProblem(lock)));
  for (const [problem, hasProblem] of LOCK_PROBLEMS) {
    const lock = insecureLocks.find(hasProblem);
    if (!lock) continue;
    const otherCount = insecureLocks.length - 1;
    return {
      title: t(`home.summary.${problem}`, { name: lock.name }),
      detail: otherCount > 0 ? t('home.summary.otherLocks', { count: otherCount }) : lights,
      status: 'lockProblem',
      unlockedLock: problem === 'unlocked' ? lock : undefined,
    };
  }
  const title = t('home.summary.locked', { count: locks.length, name: locks[0]?.name });
  return { title, detail: lights, status };
}

function isSwitchOn({ online, switchState }: Device): boolean {
  return online && switchState?.power === true;
}

function describeLights(switches: Device[]): string {
  const onCount = switches.filter(isSwitchOn).length;
  const offlineCount = switches.filter(({ online }) => !online).length;
  if (onCount > 0) return t('home.summary.lightsOn', { count: onCount });
  if (offlineCount > 0) return t('home.summary.lightsOffline', { count: offlineCount });
  return switches.length > 0 ? t('home.summary.lightsOff') : '';
}

/** "2 locks · 4 lights". */
export function formatDeviceCounts(devices: Device[]): string {
  const lockCount = devices.filter(({ type }) => type === 'lock').length;
  const switchCount = devices.length - lockCount;
  return joinDetails(
    lockCount > 0 && t('home.lockCount', { count: lockCount }),
    switchCount > 0 && t('home.lightCount', { count: switchCount }),
  );
}
