import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chevron, type IconName, IconTile, Row, Stack, Text, Touchable } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

interface DeviceCardProps {
  name: string;
  icon: IconName;
  tone: Tone;
  /** What a screen reader says in place of `children`. */
  statusLabels: string[];
  /** Replaces the chevron. It lies beside the pressable area, not inside it. */
  control?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

export function DeviceCard({ name, icon, tone, statusLabels, control, onPress, children }: DeviceCardProps) {
  return (
    <Card raised padded={false} style={styles.card}>
      <Touchable aria-label={[name, ...statusLabels].join(', ')} onPress={onPress} style={styles.pressable}>
        <IconTile icon={icon} tone={tone} size={60} />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Row wrap style={styles.status}>
            {children}
          </Row>
        </Stack>
        {!control && <Chevron />}
      </Touchable>
      {control && <View style={styles.control}>{control}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  pressable: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  status: { columnGap: 10 },
  control: { paddingRight: spacing.lg },
});
