import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { ListRow } from '@/components/ui';
import { useCurrentHome } from '@/hooks/useHomes';
import { useToday } from '@/hooks/useNow';
import { useEventSummary } from '@/hooks/useUnlockEvents';

export function UnlockLogRow({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday(useCurrentHome().timeZone);
  const filters = { deviceId: lock.id };
  const day = useEventSummary(lock.homeId, filters).data?.days.find(({ date }) => date === today);

  return (
    <ListRow
      icon="time"
      title={t('log.title')}
      value={day && t('log.todayCount', { count: day.successCount + day.deniedCount + day.unconfirmedCount })}
      onPress={() => navigation.navigate('UnlockLog', filters)}
    />
  );
}
