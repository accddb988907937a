import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Screen } from '@/components/Screen';
import { Button, CodeField, Intro, Stack, StackHeader } from '@/components/ui';
import { useServerForm } from '@/hooks/useServerForm';
import { useVerifyCode } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';

import { ResendCodeButton } from './components/ResendCodeButton';

const CODE_FORMAT = { length: 6, pattern: /^\d{6}$/ };

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const verifyCode = useVerifyCode();
  const form = useServerForm({
    schema: z.object({ code: z.string().length(CODE_FORMAT.length, t('auth.code.incomplete')) }),
    defaultValues: { code: '' },
    onSubmit: ({ code }) => verifyCode.mutateAsync({ email, code }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });

  function handleChangeCode(code: string): void {
    if (code === field.value) return;
    form.clearErrors();
    form.setValue('code', code);
    if (code.length === CODE_FORMAT.length) form.submit();
  }

  return (
    <Screen layout="form" header={<StackHeader />}>
      <Stack gap="xl">
        <Intro icon="mail-open" title={t('auth.code.title')} message={t('auth.code.message', { email })} />
        <CodeField
          label={t('auth.code.label')}
          format={CODE_FORMAT}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={handleChangeCode}
          autoFocus
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
        <Stack gap="sm">
          <Button label={t('auth.code.submit')} loading={form.isSubmitting} onPress={form.submit} />
          <ResendCodeButton email={email} onResent={() => form.reset()} />
        </Stack>
      </Stack>
    </Screen>
  );
}
