import { useTranslation } from 'react-i18next';

import { DeviceSettings } from '@/components/devices/DeviceSettings';
import { LockOverview } from '@/components/devices/LockOverview';
import { LockReadings } from '@/components/devices/LockReadings';
import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { Screen } from '@/components/Screen';
import { ListGroup, Section, Stack, StackHeader } from '@/components/ui';
import { useDevice } from '@/hooks/useDevices';
import type { ScreenProps } from '@/navigation/types';

import { DialButton } from './components/DialButton';
import { LockAccessRow } from './components/LockAccessRow';
import { UnlockLogRow } from './components/UnlockLogRow';
import { UnlockMethodsRow } from './components/UnlockMethodsRow';

export function LockDetailScreen({ route }: ScreenProps<'LockDetail'>) {
  const { t } = useTranslation();
  const lock = useDevice(route.params.deviceId);
  if (!lock) return <MissingDeviceScreen />;

  return (
    <Screen refreshable header={<StackHeader title={lock.name} />}>
      <LockOverview lock={lock} />
      <Stack gap="md">
        {lock.canUnlock && <DialButton lock={lock} />}
        <LockReadings lock={lock} />
        <ListGroup>
          <UnlockLogRow lock={lock} />
          <UnlockMethodsRow lock={lock} />
          <LockAccessRow lock={lock} />
        </ListGroup>
      </Stack>
      <Section title={t('device.settings.title')}>
        <DeviceSettings device={lock} />
      </Section>
    </Screen>
  );
}
