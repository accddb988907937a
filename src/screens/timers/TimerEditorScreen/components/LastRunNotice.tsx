import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { formatInstant } from '@/domain/time';
import type { Timer } from '@/domain/timerRuns';
import { formatRunDay } from '@/domain/timerText';
import { useNow } from '@/hooks/useNow';

/** Explains a latest run that did not reach the switch. */
export function LastRunNotice({ timer: { lastRunAt, lastRunStatus, timeZone } }: { timer: Timer }) {
  const { t } = useTranslation();
  const now = useNow();
  if (!lastRunAt || (lastRunStatus !== 'missed' && lastRunStatus !== 'skipped')) return null;

  return (
    <Notice
      tone={lastRunStatus === 'missed' ? 'red' : 'accent'}
      icon={lastRunStatus === 'missed' ? 'alert-circle-outline' : undefined}
      message={t(`timers.lastRunDetails.${lastRunStatus}`, {
        day: formatRunDay(lastRunAt, timeZone, now),
        time: formatInstant(lastRunAt, timeZone, 'time'),
      })}
    />
  );
}
