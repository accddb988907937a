import type { Timer } from '@/domain/timerRuns';

import { createSwitch } from './factories';
import { FakeServer } from './FakeServer';
import { pressButton, renderApp } from './renderApp';

export const TIMERS_ROUTE = 'GET /homes/home-1/timers';

export function createTimer(fields: Partial<Timer> = {}): Timer {
  return {
    id: 'timer-1',
    deviceId: 'switch-1',
    action: 'on',
    timeOfDay: '07:00',
    repeat: 'daily',
    weekdays: [],
    monthDays: [],
    startDate: '2027-01-01',
    endDate: null,
    timeZone: 'Europe/Berlin',
    enabled: true,
    nextRunAt: '2027-01-09T06:00:00Z',
    lastRunAt: null,
    lastRunStatus: null,
    ...fields,
  };
}

export function setTimers(server: FakeServer, items: Timer[]) {
  return server.setReply(TIMERS_ROUTE, { items, maxTimersPerSwitch: 30 });
}

export function createTimerServer(timers: Timer[] = [], switchFields = {}) {
  return setTimers(new FakeServer({ devices: [createSwitch(switchFields)] }), timers);
}

export async function openSwitchDetail(server: FakeServer) {
  await renderApp(server);
  await pressButton(/^Desk lamp/);
  return server;
}
