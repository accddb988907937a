import { useTranslation } from 'react-i18next';

import type { UnlockEvent } from '@/api/types';
import { EventSheet } from '@/components/events/EventSheet';
import { Screen } from '@/components/Screen';
import { IconButton, StackHeader } from '@/components/ui';
import type { Alert } from '@/domain/alerts';
import { useMarkAlertRead } from '@/hooks/useAlerts';
import { useHomes } from '@/hooks/useHomes';
import { useItemSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/types';
import { selectHome } from '@/stores/preferencesStore';

import { AlertList } from './components/AlertList';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const markAlertRead = useMarkAlertRead();
  const eventSheet = useItemSheet<UnlockEvent>();
  const eventHome = useHomes().find(({ id }) => id === eventSheet.item?.homeId);

  function openAlert({ id, homeId, deviceId, event, readAt }: Alert): void {
    if (!readAt) markAlertRead.mutate(id);
    selectHome(homeId);
    if (event) eventSheet.open(event);
    else navigation.navigate('LockDetail', { deviceId });
  }

  const settingsButton = (
    <IconButton
      variant="accent"
      icon="settings-outline"
      label={t('alerts.settings.open')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen layout="custom" header={<StackHeader title={t('alerts.title')} action={settingsButton} />}>
      <AlertList onOpenAlert={openAlert} />
      {eventSheet.item && eventHome && (
        <EventSheet
          {...eventSheet.props}
          event={eventSheet.item}
          timeZone={eventHome.timeZone}
          onShowActivity={(userId) => navigation.navigate('UnlockLog', { actorUserId: [userId] })}
        />
      )}
    </Screen>
  );
}
