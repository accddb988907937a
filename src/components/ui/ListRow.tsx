import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY, spacing, type Tone, useTheme } from '@/theme';

import { Chevron } from './Chevron';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface RowContainerProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  onPress?: () => void;
  disabled?: boolean;
  /** By default a pressable row ends with a chevron. */
  hasChevron?: boolean;
}

export interface ListRowProps extends RowContainerProps {
  title: string;
  titleTone?: Tone;
  /** Follows the title on its line. */
  badge?: ReactNode;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces `icon`. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleTone,
  badge,
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  trailing,
  ...props
}: ListRowProps) {
  return (
    <RowContainer {...props}>
      {leading ?? (icon && <IconTile icon={icon} tone={iconTone} size={32} />)}
      <Stack fill>
        <Row wrap justify="space-between" style={styles.valueLine}>
          <Row wrap style={styles.titleLine}>
            <Text variant={subtitle ? 'bodyStrong' : 'bodyMedium'} tone={titleTone}>
              {title}
            </Text>
            {badge}
          </Row>
          {value ? <Text variant="secondary">{value}</Text> : null}
        </Row>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Stack>
      {trailing}
    </RowContainer>
  );
}

/** A grey label with its value at the other end, or under it if the two do not fit one line. */
export function ValueRow({
  label,
  value,
  ...props
}: RowContainerProps & { label: string; value: ReactNode }) {
  return (
    <RowContainer {...props}>
      <Row fill wrap justify="space-between" style={styles.valueLine}>
        <Text color="textSecondary">{label}</Text>
        {typeof value === 'string' ? <Text variant="bodyMedium">{value}</Text> : value}
      </Row>
    </RowContainer>
  );
}

function RowContainer({
  onPress,
  disabled,
  hasChevron = true,
  children,
  ...accessibilityProps
}: RowContainerProps & { children: ReactNode }) {
  const { colors } = useTheme();
  if (!onPress) return <Row style={styles.row}>{children}</Row>;

  return (
    <TouchableRipple
      role="button"
      {...accessibilityProps}
      disabled={disabled}
      onPress={() => onPress()}
      rippleColor={colors.pressOverlay}
    >
      <Row style={[styles.row, disabled && styles.disabled]}>
        {children}
        {hasChevron && <Chevron />}
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 11 },
  disabled: { opacity: DISABLED_OPACITY },
  titleLine: { flexShrink: 1, columnGap: 6 },
  valueLine: { columnGap: spacing.md },
});
