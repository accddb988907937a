import { View, type ViewProps } from 'react-native';

import { createStyles, radii, shadows, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** Has a shadow instead of a border. */
  raised?: boolean;
  padded?: boolean;
}

export function Card({ raised, padded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.card, raised ? styles.raised : styles.bordered, padded && styles.padded, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card },
  raised: { boxShadow: shadows.card },
  bordered: { borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  padded: { padding: spacing.lg },
}));
