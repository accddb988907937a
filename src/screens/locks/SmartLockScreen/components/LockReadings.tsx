import { View } from 'react-native';

import type { Device } from '@/api/types';
import { BatteryReading, ModeReading, WifiReading } from '@/components/devices/DeviceReadings';
import { Card } from '@/components/ui';
import { createStyles, spacing } from '@/theme';

export function LockReadings({ lock }: { lock: Device }) {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.column}>
        <ModeReading device={lock} centered />
      </View>
      <View style={[styles.column, styles.middleColumn]}>
        <BatteryReading device={lock} centered />
      </View>
      <View style={styles.column}>
        <WifiReading device={lock} centered />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: 10 },
  column: { flex: 1, paddingHorizontal: spacing.xs },
  middleColumn: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
}));
