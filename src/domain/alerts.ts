import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

import { type DateKey, getDateKey } from './time';

export type Alert = Schemas['AlertResponse'];
export type AlertPage = Schemas['AlertPageResponse'];

export type AlertRow = { id: string } & ({ type: 'day'; date: DateKey } | { type: 'alert'; alert: Alert });

export const ALERT_APPEARANCES: Record<Alert['kind'], { icon: IconName; tone: Tone }> = {
  low_battery: { icon: 'battery-dead', tone: 'red' },
  denied_attempt: { icon: 'hand-left', tone: 'red' },
  lock_offline: { icon: 'cloud-offline', tone: 'amber' },
  lock_jammed: { icon: 'warning', tone: 'red' },
  unlocked: { icon: 'lock-open', tone: 'orange' },
};

/** Puts a heading before the first alert of each day. `alerts` is newest first. */
export function buildAlertRows(alerts: Alert[], timeZone: string): AlertRow[] {
  const rows: AlertRow[] = [];
  let previousDate: DateKey | undefined;
  for (const alert of alerts) {
    const date = getDateKey(alert.createdAt, timeZone);
    if (date !== previousDate) rows.push({ type: 'day', id: date, date });
    rows.push({ type: 'alert', id: alert.id, alert });
    previousDate = date;
  }
  return rows;
}

/** Keeps the alerts of `homeIds`. The resulting `unreadCount` covers only the loaded pages. */
export function filterPagesByHome(pages: AlertPage[], homeIds: Set<string>): AlertPage[] {
  const selectItems = (page: AlertPage) => page.items.filter(({ homeId }) => homeIds.has(homeId));
  const unreadCount = pages.flatMap(selectItems).filter(({ readAt }) => readAt === null).length;
  return pages.map((page) => ({ ...page, items: selectItems(page), unreadCount }));
}
