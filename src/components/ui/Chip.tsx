import type { ComponentProps, ReactNode, Ref } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import {
  createStyles,
  DISABLED_OPACITY,
  MAX_LABEL_FONT_SCALE,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  type Tone,
  useTheme,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  iconTone?: Tone;
  trailingIcon?: IconName;
  /** `radio` and `checkbox` announce `selected`. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  selected = false,
  icon,
  iconTone,
  trailingIcon,
  role = 'button',
  accessibilityLabel,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = selected ? 'onAccent' : 'text';

  return (
    <Touchable
      {...props}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.target, props.disabled && styles.disabled]}
    >
      <Row style={[styles.chip, selected && styles.selected]}>
        {icon && (
          <Icon name={icon} size={15} tone={iconTone} color={selected ? colors.onAccent : undefined} />
        )}
        <Text
          variant="labelStrong"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={colors[contentColor]} />}
      </Row>
    </Touchable>
  );
}

/** Wraps its chips onto as many lines as they need. */
export function ChipGroup({ style, ...props }: ComponentProps<typeof Row>) {
  return <Row {...props} wrap style={[{ columnGap: spacing.sm }, style]} />;
}

interface ChipRowProps {
  ref?: Ref<ScrollView>;
  /** Wraps instead of scrolling. Changing it does not remount the chips. */
  wrap?: boolean;
  children: ReactNode;
}

/** Scrolls sideways, to the edges of a padded screen. */
export function ChipRow({ ref, wrap, children }: ChipRowProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <ScrollView
      ref={ref}
      horizontal
      scrollEnabled={!wrap}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[styles.rowContent, wrap && { width, flexWrap: 'wrap' }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: 280,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  chip: {
    minHeight: 36,
    gap: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { columnGap: spacing.sm, paddingHorizontal: spacing.lg },
}));
