import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '@/api/limits.json';
import { OnboardingHeader } from '@/components/OnboardingHeader';
import { Screen } from '@/components/Screen';
import { Button, FormTextField, Intro, Stack } from '@/components/ui';
import { createNameSchema } from '@/domain/validation';
import { useServerForm } from '@/hooks/useServerForm';
import { useUpdateUser } from '@/hooks/useSession';

const schema = z.object({ displayName: createNameSchema(limits.UpdateUserBody.displayName) });

export function ChooseNameScreen() {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const form = useServerForm({
    schema,
    defaultValues: { displayName: '' },
    onSubmit: updateUser.mutateAsync,
  });

  return (
    <Screen
      layout="form"
      header={<OnboardingHeader />}
      footer={<Button label={t('auth.name.submit')} loading={form.isSubmitting} onPress={form.submit} />}
    >
      <Stack gap="xl">
        <Intro icon="person" title={t('auth.name.title')} message={t('auth.name.message')} />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('auth.name.label')}
          autoFocus
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      </Stack>
    </Screen>
  );
}
