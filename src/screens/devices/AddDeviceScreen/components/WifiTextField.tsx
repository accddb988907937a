import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

/** Keeps the keyboard from altering the text, and points out an outer space, which is never trimmed. */
export function WifiTextField(props: ComponentProps<typeof TextField> & { value: string }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  // While the user types, a trailing space usually precedes another word.
  const hasOuterSpace = !isFocused && props.value !== props.value.trim();

  return (
    <TextField
      {...props}
      hint={hasOuterSpace ? t('addDevice.wifi.outerSpace') : undefined}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
    />
  );
}
