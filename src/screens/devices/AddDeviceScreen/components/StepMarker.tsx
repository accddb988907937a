import { StyleSheet } from 'react-native';

import { Icon, type IconName, Stack } from '@/components/ui';
import { radii, useTheme } from '@/theme';

export const MARKER_SIZE = 40;

type StepStatus = 'waiting' | 'running' | 'complete' | 'failed';

export function getStepStatus(index: number, currentIndex: number): StepStatus {
  if (index === currentIndex) return 'running';
  return index < currentIndex ? 'complete' : 'waiting';
}

/** The circle of a step in the stepper or of a stage in the checklist. */
export function StepMarker({ icon, status }: { icon: IconName; status: StepStatus }) {
  const { colors, tones } = useTheme();
  const appearances = {
    waiting: { name: icon, color: colors.textSecondary, ring: colors.border, fill: undefined },
    running: { name: icon, color: colors.accent, ring: colors.accent, fill: tones.accent.tint },
    complete: { name: 'checkmark', color: colors.onAccent, ring: colors.accent, fill: colors.accent },
    failed: { name: 'close', color: tones.red.icon, ring: tones.red.icon, fill: tones.red.tint },
  } as const;
  const { name, color, ring, fill } = appearances[status];

  return (
    <Stack
      align="center"
      justify="center"
      style={[styles.circle, { borderColor: ring, backgroundColor: fill }]}
    >
      <Icon name={name} color={color} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  circle: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.pill, borderWidth: 2 },
});
