import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon, Stack, Text, Touchable } from '@/components/ui';
import { useGuideHint } from '@/hooks/useGuideHint';
import type { Guide } from '@/hooks/useGuides';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { createStyles, MIN_TARGET_SIZE, radii, spacing, useTheme } from '@/theme';

const POINTER_SIZE = 12;

interface GuideHintProps {
  guide: Guide;
  message: string;
  /** Adds a pointer to an icon button above the hint's trailing end. */
  hasPointer?: boolean;
}

/** Renders nothing when the guide is completed, the role cannot do its task or another hint is visible. */
export function GuideHint({ guide, message, hasPointer }: GuideHintProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isVisible, dismiss } = useGuideHint(guide);
  const liveRegionProps = useLiveRegion(isVisible ? message : undefined);
  if (!isVisible) return null;

  return (
    <Animated.View role="note" {...liveRegionProps} entering={FadeIn.duration(250)} style={styles.hint}>
      {hasPointer && <View style={styles.pointer} />}
      <Icon name="sparkles" color={colors.onInverseSurface} />
      <Stack fill style={styles.message}>
        <Text variant="label" color="onInverseSurface">
          {message}
        </Text>
      </Stack>
      <Touchable aria-label={t('guides.dismiss')} onPress={dismiss} style={styles.dismissButton}>
        <Icon name="close" color={colors.onInverseSurface} />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
  pointer: {
    position: 'absolute',
    top: 1 - POINTER_SIZE / 2,
    right: (MIN_TARGET_SIZE - POINTER_SIZE) / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: 2,
    backgroundColor: colors.inverseSurface,
    transform: [{ rotate: '45deg' }],
  },
  message: { paddingLeft: spacing.sm, paddingVertical: spacing.md },
  dismissButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
