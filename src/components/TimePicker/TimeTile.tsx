import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { selectionAsync } from 'expo-haptics';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { IconButton, Stack } from '@/components/ui';
import { normalizeCode } from '@/domain/text';
import { MAX_TIME_VALUES } from '@/domain/timeOfDay';
import { createStyles, radii, useTheme } from '@/theme';

const TILE_SIZE = 80;

interface TimeTileProps {
  unit: keyof typeof MAX_TIME_VALUES;
  text: string;
  /** Called for each keystroke, so the value is current even if the field never loses focus. */
  onType: (digits: string) => void;
  onStep: (direction: 1 | -1) => void;
  /** Called when no further digit fits. */
  onComplete: () => void;
  inputRef?: Ref<TextInput>;
}

/** Two typeable digits between an up and a down arrow. */
export function TimeTile({ unit, text, onType, onStep, onComplete, inputRef }: TimeTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  // Null while the tile has no focus. On focus it is empty, so that typing replaces the value.
  const [draft, setDraft] = useState<string | null>(null);
  // The sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  function handleChangeText(typedText: string): void {
    const digits = normalizeCode(typedText).replace(/\D/g, '');
    setDraft(digits);
    if (digits) onType(digits);
    if (digits.length >= 2 || (unit === 'hour' && Number(digits) * 10 > MAX_TIME_VALUES.hour)) onComplete();
  }

  function handleStep(direction: 1 | -1): void {
    void selectionAsync();
    if (draft) setDraft('');
    onStep(direction);
  }

  return (
    <Stack align="center">
      <IconButton
        variant="accent"
        icon="chevron-up"
        label={t(`timers.picker.${unit}.later`)}
        onPress={() => handleStep(1)}
      />
      <Input
        ref={inputRef}
        aria-label={t(`timers.picker.${unit}.label`)}
        value={draft ?? text}
        placeholder={text}
        placeholderTextColor={colors.accent}
        inputMode="numeric"
        returnKeyType="done"
        caretHidden
        maxFontSizeMultiplier={1.3}
        onChangeText={handleChangeText}
        onFocus={() => setDraft('')}
        onBlur={() => setDraft(null)}
        style={[
          styles.tile,
          draft !== null && styles.focusedTile,
          Number(text) > MAX_TIME_VALUES[unit] && styles.invalidTile,
        ]}
      />
      <IconButton
        variant="accent"
        icon="chevron-down"
        label={t(`timers.picker.${unit}.earlier`)}
        onPress={() => handleStep(-1)}
      />
    </Stack>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE - 8,
    padding: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 34,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  focusedTile: {
    backgroundColor: tones.accent.tint,
    outlineColor: colors.accentMuted,
    outlineStyle: 'solid',
    outlineWidth: 3,
  },
  invalidTile: { borderColor: tones.red.text, backgroundColor: tones.red.tint, color: tones.red.text },
}));
