import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLiveRegion } from '@/hooks/useLiveRegion';
import { radii, spacing } from '@/theme';

import { GradientFill } from './GradientFill';
import { Skeleton } from './Skeleton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const MIN_HEIGHT = 76;

interface GradientCardProps {
  title: string;
  detail: string;
  /** Moves under the text when it would leave the text too narrow. */
  trailing: ReactNode;
}

/** The summary at the top of a screen. */
export function GradientCard({ title, detail, trailing }: GradientCardProps) {
  const liveRegionProps = useLiveRegion(title);
  return (
    <Row wrap gap="md" style={styles.card}>
      <GradientFill name="summary" radius={radii.card} />
      <Stack accessible {...liveRegionProps} style={styles.text}>
        <Text variant="heading" color="onGradient">
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" color="onGradientSecondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </Row>
  );
}

export function GradientCardSkeleton() {
  return <Skeleton height={MIN_HEIGHT} radius={radii.card} />;
}

const styles = StyleSheet.create({
  card: { minHeight: MIN_HEIGHT, padding: spacing.lg, alignContent: 'center' },
  text: { flexGrow: 1, flexBasis: '60%' },
});
