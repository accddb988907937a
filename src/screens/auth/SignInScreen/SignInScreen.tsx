import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DuskIllustration } from '@/components/illustrations/DuskIllustration';
import { Screen } from '@/components/Screen';
import { Button, FormTextField, Stack, Text } from '@/components/ui';
import { useServerForm } from '@/hooks/useServerForm';
import { useRequestCode } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const form = useServerForm({
    schema: z.object({ email: z.string().trim().min(1, t('auth.email.required')) }),
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestCode.mutateAsync({ email });
      navigation.navigate('VerifyCode', { email });
    },
  });

  return (
    <Screen layout="form">
      <Stack gap="xl" justify="center" style={{ flexGrow: 1, paddingTop: spacing.lg }}>
        <DuskIllustration />
        <Stack gap="xs">
          <Text role="heading" variant="display" centered>
            {t('common.appName')}
          </Text>
          <Text color="textSecondary" centered>
            {t('auth.tagline')}
          </Text>
        </Stack>
        <Stack gap="lg">
          <FormTextField
            control={form.control}
            name="email"
            label={t('auth.email.label')}
            placeholder={t('auth.email.placeholder')}
            icon="mail-outline"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={form.submit}
          />
          <Button label={t('auth.email.submit')} loading={form.isSubmitting} onPress={form.submit} />
          <Text variant="secondary" centered>
            {t('auth.email.hint')}
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}
