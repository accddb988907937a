import { StyleSheet, ScrollView } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { CameraPreviewProps } from '@/services/scanning/types';
import { radii, spacing } from '@/theme';
import { darkColors, lightColors } from '@/theme/colors';

import { useSimulatedDevices } from '../simulator';
import { formatDeviceName, selectUnboundDevices } from './unboundDevices';

/** Shows the labels of the simulator's unbound devices. Pressing one scans it. */
export function FakeCameraPreview({ isTorchOn, onScan }: CameraPreviewProps) {
  const devices = selectUnboundDevices(useSimulatedDevices());

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, isTorchOn && styles.lit]}
      contentContainerStyle={styles.content}
    >
      {devices.map((device) => (
        <Touchable
          key={device.hardwareId}
          aria-label={`Scan ${formatDeviceName(device)}`}
          onPress={() => onScan(device.setupCode)}
          style={styles.label}
        >
          <Icon name="qr-code" size={32} color={lightColors.text} />
          <Text variant="captionStrong" style={styles.labelText}>
            {formatDeviceName(device).replace(' ', '\n')}
          </Text>
        </Touchable>
      ))}
      <Text variant="caption" color="text" centered>
        {devices.length > 0 ? 'Tap a simulated label' : 'Create a device in\nthe Simulator menu'}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lit: { backgroundColor: darkColors.border },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  label: {
    width: 148,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: lightColors.surface,
  },
  labelText: { color: lightColors.text, flexShrink: 0 },
});
