import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BatteryReading, WifiReading } from '@/components/devices/DeviceReadings';
import { DeviceSettings } from '@/components/devices/DeviceSettings';
import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { Screen } from '@/components/Screen';
import { Card, ListGroup, Row, Section, Stack, StackHeader } from '@/components/ui';
import { useDevice } from '@/hooks/useDevices';
import type { ScreenProps } from '@/navigation/types';

import { DialRow } from './components/DialRow';
import { LockAccessRow } from './components/LockAccessRow';
import { LockStatusCard } from './components/LockStatusCard';
import { UnlockLogRow } from './components/UnlockLogRow';
import { UnlockMethodsRow } from './components/UnlockMethodsRow';

export function LockDetailScreen({ route }: ScreenProps<'LockDetail'>) {
  const { t } = useTranslation();
  const lock = useDevice(route.params.deviceId);
  if (!lock) return <MissingDeviceScreen />;

  return (
    <Screen refreshable header={<StackHeader title={lock.name} />}>
      <Stack gap="md">
        <LockStatusCard lock={lock} />
        <Row gap="md" align="stretch">
          <Card style={styles.reading}>
            <BatteryReading device={lock} />
          </Card>
          <Card style={styles.reading}>
            <WifiReading device={lock} />
          </Card>
        </Row>
        <ListGroup>
          {lock.canUnlock && <DialRow lock={lock} />}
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

const styles = StyleSheet.create({ reading: { flex: 1 } });
