import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { createStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme';

import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'theme' | 'ref'> {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  ref?: Ref<NativeTextInput>;
}

// The sheet moves above the keyboard only for its own input component.
const renderSheetInput: TextInputProps['render'] = (props) => <BottomSheetTextInput {...props} />;

/** With `secureTextEntry` it has a button that reveals the text. */
export function TextField({ label, error, hint, icon, secureTextEntry, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Stack style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Stack justify="center">
        <TextInput
          {...inputProps}
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          secureTextEntry={secureTextEntry && !isRevealed}
          render={isInsideSheet ? renderSheetInput : undefined}
          style={styles.input}
          outlineStyle={styles.outline}
          contentStyle={{
            paddingLeft: icon ? MIN_TARGET_SIZE : spacing.lg,
            paddingRight: secureTextEntry ? MIN_TARGET_SIZE + spacing.sm : spacing.lg,
          }}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {secureTextEntry && (
          <View style={styles.button}>
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </Stack>
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  input: { height: 52, backgroundColor: colors.surface },
  outline: { borderRadius: radii.control },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  button: { position: 'absolute', right: spacing.xs },
}));
