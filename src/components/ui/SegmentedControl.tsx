import { createStyles, MAX_LABEL_FONT_SCALE, MIN_TARGET_SIZE, radii, shadows, spacing } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="labelStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              centered
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones, isDark }) => ({
  track: {
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: isDark ? colors.background : tones.neutral.tint,
    borderWidth: 1,
    borderColor: colors.border,
  },
  segment: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: radii.control - 3,
  },
  selectedSegment: { backgroundColor: isDark ? tones.neutral.tint : colors.surface, boxShadow: shadows.card },
}));
