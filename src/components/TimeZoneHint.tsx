import { useTranslation } from 'react-i18next';

import { FieldMessage } from '@/components/ui';
import { differsFromPhoneTime, getTimeZoneCity } from '@/domain/timeZones';
import { useNow } from '@/hooks/useNow';

/** Names `timeZone` if the phone's clock differs from it. */
export function TimeZoneHint({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  if (!differsFromPhoneTime(timeZone, useNow())) return null;
  return <FieldMessage hint={t('log.timeZoneNote', { city: getTimeZoneCity(timeZone) })} />;
}
