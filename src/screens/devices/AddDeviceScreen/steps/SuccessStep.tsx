import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Device } from '@/api/types';
import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { BatteryIcon, WifiIcon } from '@/components/devices/StatusIcons';
import { DeviceIllustration } from '@/components/illustrations/DeviceIllustration';
import { Screen } from '@/components/Screen';
import { Button, Icon, Intro, ListGroup, Row, Stack, StackHeader, Text, ValueRow } from '@/components/ui';
import { TRANSITION_DURATION_MS } from '@/config/timings';
import { useDevice } from '@/hooks/useDevices';
import { useRooms } from '@/hooks/useHomes';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { createStyles, radii, spacing, useTheme } from '@/theme';

import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';
import { useExitFlow } from '../hooks/useExitFlow';

export function SuccessStep({ flow, deviceId }: { flow: AddDeviceFlow; deviceId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const exitFlow = useExitFlow();
  const isShortScreen = useIsShortScreen();
  const device = useDevice(deviceId);
  if (!device) return <MissingDeviceScreen />;

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('addDevice.success.addAnother')}
        onPress={() => flow.dispatch({ type: 'restartFlow' })}
      />
      <Button label={t('common.done')} onPress={exitFlow} />
    </>
  );
  return (
    <Screen layout="form" header={<StackHeader isModal />} footer={footer}>
      <Stack gap={isShortScreen ? 'lg' : 'xl'} justify="center" style={styles.content}>
        <View style={styles.picture}>
          <DeviceIllustration type={device.type} size={isShortScreen ? 104 : 184} />
          <Animated.View entering={ZoomIn.duration(TRANSITION_DURATION_MS)} style={styles.badge}>
            <Icon name="checkmark-sharp" size={isShortScreen ? 18 : 36} color={colors.onAccent} />
          </Animated.View>
        </View>
        <Intro
          title={t('addDevice.success.title', { name: device.name })}
          message={t(`addDevice.success.messages.${device.type}`)}
        />
        <DeviceSummary device={device} />
      </Stack>
    </Screen>
  );
}

function DeviceSummary({ device }: { device: Device }) {
  const { t } = useTranslation();
  const room = useRooms(device.homeId).find(({ id }) => id === device.roomId);

  return (
    <ListGroup>
      <ValueRow label={t('rooms.room')} value={room?.name ?? t('home.unassigned')} />
      <ReadingRow
        label={t('device.wifi')}
        icon={<WifiIcon device={device} />}
        value={t(device.online ? 'device.online' : 'device.offline')}
      />
      {device.battery !== null && (
        <ReadingRow
          label={t('device.battery')}
          icon={<BatteryIcon device={device} />}
          value={t('device.batteryLevel', { level: device.battery })}
        />
      )}
    </ListGroup>
  );
}

function ReadingRow({ label, icon, value }: { label: string; icon: ReactNode; value: string }) {
  const reading = (
    <Row gap="sm">
      {icon}
      <Text variant="bodyMedium">{value}</Text>
    </Row>
  );
  return <ValueRow label={label} value={reading} />;
}

const useStyles = createStyles(({ colors, tones }) => ({
  content: { flexGrow: 1 },
  picture: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: '36%',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: tones.green.icon,
  },
}));
