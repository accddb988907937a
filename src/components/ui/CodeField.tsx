import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { type CodeFormat, parseCodeInput } from '@/domain/codeInput';
import { createStyles, radii } from '@/theme';

import { FieldMessage } from './FieldMessage';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface CodeTilesProps {
  code: string;
  length?: number;
  activeIndex?: number;
  hasError?: boolean;
}

/** Shows one character a tile. Hidden from screen readers, so the caller labels it. */
export function CodeTiles({ code, length = code.length, activeIndex, hasError }: CodeTilesProps) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="sm" justify="center">
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.tile,
            hasError && styles.invalidTile,
            index === activeIndex && !hasError && styles.activeTile,
          ]}
        >
          <Text variant="display" tone={hasError ? 'red' : 'accent'} maxFontSizeMultiplier={1.2}>
            {code[index]}
          </Text>
        </View>
      ))}
    </Row>
  );
}

interface CodeFieldProps extends TextInputProps {
  label: string;
  format: CodeFormat;
  value: string;
  onChangeText: (code: string) => void;
  error?: string;
}

/** One invisible input over the tiles, so that paste and autofill work. Spaces and dashes are dropped. */
export function CodeField({ label, format, value, onChangeText, error, ...inputProps }: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = format;

  return (
    <Stack gap="sm">
      <View>
        <CodeTiles
          code={value}
          length={length}
          activeIndex={isFocused ? Math.min(value.length, length - 1) : undefined}
          hasError={Boolean(error)}
        />
        <TextInput
          autoCorrect={false}
          {...inputProps}
          aria-label={label}
          value={value}
          caretHidden
          onChangeText={(text) => onChangeText(parseCodeInput(text, value, format))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: {
    flex: 1,
    maxWidth: 56,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: tones.accent.tint,
    backgroundColor: tones.accent.tint,
  },
  activeTile: { borderColor: colors.accent },
  invalidTile: { borderColor: tones.red.tint, backgroundColor: tones.red.tint },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
