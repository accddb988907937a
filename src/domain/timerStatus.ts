import { t } from 'i18next';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

import { findNextRunTime, type Timer } from './timerRuns';
import { formatRunDay } from './timerText';

interface StatusLabel {
  icon: IconName;
  tone: Tone;
  text: string;
}

const LAST_RUN_APPEARANCES = {
  pending: { icon: 'hourglass-outline', tone: 'amber' },
  succeeded: { icon: 'checkmark-circle', tone: 'green' },
  missed: { icon: 'alert-circle', tone: 'red' },
  skipped: { icon: 'play-skip-forward-circle', tone: 'neutral' },
} as const;

function getNextRunLabel(
  timer: Timer,
  nextRunAt: number | undefined,
  now: number,
): Omit<StatusLabel, 'tone'> {
  if (nextRunAt === undefined) return { icon: 'flag-outline', text: t('timers.nextRun.ended') };
  if (!timer.enabled) return { icon: 'pause-circle-outline', text: t('timers.nextRun.paused') };
  const day = formatRunDay(nextRunAt, timer.timeZone, now);
  return { icon: 'time-outline', text: t('timers.nextRun.day', { day }) };
}

/** `labels` describes the next run, and then the latest run if there is one. */
export function getTimerStatus(timer: Timer, now: number): { hasEnded: boolean; labels: StatusLabel[] } {
  const { lastRunAt, lastRunStatus, timeZone } = timer;
  const nextRunAt = findNextRunTime(timer, now);
  const labels: StatusLabel[] = [{ ...getNextRunLabel(timer, nextRunAt, now), tone: 'neutral' }];
  if (lastRunAt && lastRunStatus) {
    const text = t(`timers.lastRun.${lastRunStatus}`, { day: formatRunDay(lastRunAt, timeZone, now) });
    labels.push({ ...LAST_RUN_APPEARANCES[lastRunStatus], text });
  }
  return { hasEnded: nextRunAt === undefined, labels };
}
