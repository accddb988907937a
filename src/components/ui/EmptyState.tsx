import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Intro } from './Intro';
import { Stack } from './Stack';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <Stack gap="lg" justify="center" style={styles.container}>
      <Stack align="center">{illustration}</Stack>
      <Intro title={title} message={message} />
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
