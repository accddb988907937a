import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { formatTimestamp } from '@/domain/time';
import type { Timer } from '@/domain/timerRuns';
import { useNow } from '@/hooks/useNow';

/** Explains a latest run that did not reach the switch. */
export function LastRunNotice({ timer: { lastRunAt, lastRunStatus, timeZone } }: { timer: Timer }) {
  const { t } = useTranslation();
  const now = useNow();
  if (!lastRunAt || (lastRunStatus !== 'missed' && lastRunStatus !== 'skipped')) return null;

  return (
    <Notice
      tone={lastRunStatus === 'missed' ? 'amber' : 'accent'}
      message={t(`timers.lastRunDetails.${lastRunStatus}`, {
        time: formatTimestamp(lastRunAt, timeZone, now),
      })}
    />
  );
}
