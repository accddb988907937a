import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AddDeviceButton } from '@/components/devices/AddDeviceButton';
import { LockReadings } from '@/components/devices/LockReadings';
import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { Screen } from '@/components/Screen';
import { EmptyState, IconButton, TabHeader } from '@/components/ui';
import { useDevices } from '@/hooks/useDevices';
import { useCurrentHome } from '@/hooks/useHomes';
import { selectLock, usePreferencesStore } from '@/stores/preferencesStore';

import { LatestActivity } from './components/LatestActivity';
import { LockControl } from './components/LockControl';
import { LockPicker } from './components/LockPicker';
import { RestrictedLock } from './components/RestrictedLock';

export function SmartLockScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useCurrentHome();
  const locks = useDevices(home.id, 'lock');
  const selectedLockId = usePreferencesStore((state) => state.selectedLockId);
  const lock =
    locks.find(({ id }) => id === selectedLockId) ?? locks.find(({ canUnlock }) => canUnlock) ?? locks[0];

  const lockId = lock?.id;

  // Stores the default, so that a change of access never puts another door under the user's finger.
  useEffect(() => {
    if (lockId) selectLock(lockId);
  }, [lockId]);

  if (!lock) {
    return (
      <Screen refreshable header={<TabHeader title={t('common.tabs.smartLock')} />}>
        <EmptyState
          illustration={<PorchIllustration badgeIcon="lock-closed" />}
          title={t('lock.empty.title')}
          message={t(home.canManage ? 'lock.empty.message' : 'home.empty.memberMessage')}
          action={home.canManage && <AddDeviceButton />}
        />
      </Screen>
    );
  }

  const settingsButton = (
    <IconButton
      variant="outlined"
      icon="settings-outline"
      label={t('lock.settings', { name: lock.name })}
      onPress={() => navigation.navigate('LockDetail', { deviceId: lock.id })}
    />
  );
  return (
    <Screen refreshable header={<TabHeader title={t('common.tabs.smartLock')} action={settingsButton} />}>
      <LockPicker locks={locks} selectedLockId={lock.id} />
      {/* The key ends a hold in progress when the selected lock changes. */}
      {lock.unlockRestriction ? (
        <RestrictedLock lock={lock} restriction={lock.unlockRestriction} home={home} />
      ) : (
        <LockControl key={lock.id} lock={lock} timeZone={home.timeZone} />
      )}
      <LockReadings lock={lock} />
      <LatestActivity lock={lock} timeZone={home.timeZone} />
    </Screen>
  );
}
