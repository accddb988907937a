import { t } from 'i18next';

import type { DaySummary } from '@/api/types';

import { joinDetails } from './text';
import { formatDate } from './time';

/** The date and every count, for a screen reader. */
export function describeDay(day: DaySummary): string {
  return t('log.chart.barLabel', { ...day, date: formatDate(day.date, 'longDate') });
}

/** The unlock count, followed by the other counts that are not zero. */
export function formatDayCounts({ successCount, deniedCount, unconfirmedCount }: DaySummary): string {
  return joinDetails(
    t('log.chart.unlocks', { count: successCount }),
    deniedCount > 0 && t('log.chart.denied', { count: deniedCount }),
    unconfirmedCount > 0 && t('log.chart.unconfirmed', { count: unconfirmedCount }),
  );
}
