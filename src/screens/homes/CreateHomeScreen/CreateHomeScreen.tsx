import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '@/api/limits.json';
import { OnboardingHeader } from '@/components/OnboardingHeader';
import { Screen } from '@/components/Screen';
import { TimeZoneSheet } from '@/components/TimeZoneSheet';
import {
  Button,
  FieldMessage,
  FormTextField,
  Intro,
  ListGroup,
  Stack,
  StackHeader,
  ValueRow,
} from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { formatTimeZone, getPhoneTimeZone } from '@/domain/timeZones';
import { createNameSchema } from '@/domain/validation';
import { useCreateHome } from '@/hooks/useHomes';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useNow } from '@/hooks/useNow';
import { useOpenNewHome } from '@/hooks/useOpenNewHome';
import { useServerForm } from '@/hooks/useServerForm';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/types';

const schema = z.object({ name: createNameSchema(limits.CreateHomeBody.name), timeZone: z.string() });

export function CreateHomeScreen({ navigation }: ScreenProps<'CreateHome'>) {
  const { t } = useTranslation();
  const now = useNow();
  const isShortScreen = useIsShortScreen();
  const createHome = useCreateHome();
  const openNewHome = useOpenNewHome();
  const timeZoneSheet = useSheet();
  const isFirstHome = navigation.getState().routes[0]?.name === 'CreateHome';
  const form = useServerForm({
    schema,
    defaultValues: { name: '', timeZone: getPhoneTimeZone() },
    async onSubmit(values) {
      const home = await createHome.mutateAsync(values);
      if (!isFirstHome) openNewHome(home.id);
    },
  });
  const timeZone = useController({ control: form.control, name: 'timeZone' });

  const footer = (
    <>
      <Button
        variant="secondary"
        icon="ticket-outline"
        label={t('members.join.entry')}
        onPress={() => navigation.navigate('JoinHome')}
      />
      <Button label={t('home.create.submit')} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen layout="form" header={isFirstHome ? <OnboardingHeader /> : <StackHeader />} footer={footer}>
      <Stack gap="xl">
        <Intro
          icon={isShortScreen ? undefined : 'home'}
          title={t('home.create.title')}
          message={t('home.create.message')}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t('home.create.nameLabel')}
          placeholder={t('home.create.namePlaceholder')}
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      </Stack>
      <Stack gap="sm">
        <ListGroup>
          <ValueRow
            label={t('common.timeZone.label')}
            value={formatTimeZone(timeZone.field.value, now)}
            onPress={timeZoneSheet.open}
          />
        </ListGroup>
        <FieldMessage error={timeZone.fieldState.error?.message} hint={t('home.create.timeZoneHint')} />
      </Stack>
      <TimeZoneSheet
        {...timeZoneSheet.props}
        value={timeZone.field.value}
        onSelect={timeZone.field.onChange}
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isFirstHome} mutation={createHome} />
    </Screen>
  );
}
