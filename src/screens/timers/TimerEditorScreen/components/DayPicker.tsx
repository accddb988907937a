import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { toggleValue } from '@/domain/selection';
import { createStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme';

interface DayPickerProps {
  label: string;
  /** `name` is what a screen reader says in place of `text`. */
  options: { day: number; text: string; name: string }[];
  selectedDays: number[];
  /** Receives the days in ascending order. */
  onChange: (selectedDays: number[]) => void;
}

/** Round checkboxes in rows of seven. */
export function DayPicker({ label, options, selectedDays, onChange }: DayPickerProps) {
  const styles = useStyles();

  function toggleDay(day: number): void {
    void selectionAsync();
    onChange(toggleValue(selectedDays, day).sort((a, b) => a - b));
  }

  return (
    <Row role="group" aria-label={label} wrap style={styles.grid}>
      {options.map(({ day, text, name }) => {
        const isSelected = selectedDays.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => toggleDay(day)}
            style={styles.cell}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Text variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.4}>
                {text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { marginHorizontal: -spacing.xxs, rowGap: 6 },
  cell: { width: '14.28%', alignItems: 'center' },
  circle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
