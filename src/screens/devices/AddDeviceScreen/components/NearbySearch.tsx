import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, ListGroup, ListSkeleton, Row, Text } from '@/components/ui';
import type { SettingsPage } from '@/services/scanning/types';
import { useServices } from '@/services/services';
import { createStyles, radii, spacing, useTheme } from '@/theme';

import { NearbyDeviceRow } from './NearbyDeviceRow';
import { OtherFindMethods } from './OtherFindMethods';
import { StatusPanel } from './StatusPanel';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';
import { useNearbyDevices } from '../hooks/useNearbyDevices';

export function NearbySearch({ flow }: { flow: AddDeviceFlow }) {
  const { t } = useTranslation();
  const { scanning } = useServices();
  const { status, devices, restartScan } = useNearbyDevices(flow.state.permissions.bluetooth === 'granted');
  const restartAction = { label: t('addDevice.bluetooth.searchAgain'), onPress: restartScan };
  const deviceList = devices.length > 0 && (
    <ListGroup>
      {devices.map((device) => (
        <NearbyDeviceRow
          key={device.id}
          device={device}
          onPress={() => flow.dispatch({ type: 'selectNearbyDevice', nearbyDevice: device })}
        />
      ))}
    </ListGroup>
  );

  if (status === 'scanning') {
    return (
      <>
        <ScanIndicator />
        {deviceList || <ListSkeleton rowCount={2} />}
      </>
    );
  }
  if (status === 'finished' && deviceList) {
    return (
      <>
        <Button variant="secondary" icon="refresh" {...restartAction} />
        {deviceList}
      </>
    );
  }

  function createSettingsAction(page: SettingsPage) {
    return { label: t('addDevice.openSettings'), onPress: () => void scanning.openSettings(page) };
  }

  const panels = {
    finished: { icon: 'search', tone: 'neutral', action: restartAction },
    failed: { icon: 'bluetooth', action: restartAction },
    poweredOff: { icon: 'bluetooth', action: createSettingsAction('bluetooth') },
    locationOff: { icon: 'location-outline', action: createSettingsAction('location') },
    unsupported: { icon: 'bluetooth', tone: 'neutral' },
  } as const;
  return (
    <StatusPanel
      {...panels[status]}
      title={t(`addDevice.bluetooth.${status}.title`)}
      message={t(`addDevice.bluetooth.${status}.message`)}
    >
      <OtherFindMethods flow={flow} />
    </StatusPanel>
  );
}

function ScanIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Row accessible role="status" gap="md" justify="center" style={styles.indicator}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="labelStrong" tone="accent">
        {t('addDevice.bluetooth.scanning')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  indicator: { padding: spacing.lg, borderRadius: radii.control, backgroundColor: tones.accent.tint },
}));
