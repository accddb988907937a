import { StackActions, useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '@/api/limits.json';
import type { Device } from '@/api/types';
import { Button, FormTextField, IconTile, Stack } from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { METHOD_ICONS } from '@/domain/eventText';
import {
  createPasswordSchema,
  generatePassword,
  type MethodKind,
  type MethodList,
  type UnlockMethod,
} from '@/domain/unlockMethods';
import { createNameSchema } from '@/domain/validation';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useServerForm } from '@/hooks/useServerForm';
import { useCurrentUser } from '@/hooks/useSession';
import { useItemSheet } from '@/hooks/useSheet';
import { useAddMethod } from '@/hooks/useUnlockMethods';
import { useIsOnline } from '@/stores/connectionStore';

import { EnrollmentSheet } from './EnrollmentSheet';
import { HolderPicker } from './HolderPicker';

interface MethodFormProps {
  lock: Device;
  kind: MethodKind;
  list: MethodList;
  /** An earlier attempt, whose label and holder fill the form. */
  failedMethodId?: string;
}

export function MethodForm({
  lock,
  kind,
  list: { items, limits, holders },
  failedMethodId,
}: MethodFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isShortScreen = useIsShortScreen();
  const addMethod = useAddMethod(lock);
  const sheet = useItemSheet<{ method: UnlockMethod; submittedPassword: string }>();
  const attempt = items.find(({ id }) => id === (sheet.item?.method.id ?? failedMethodId));

  const form = useServerForm({
    schema: z.object({
      label: createNameSchema(fieldLimits.CreateMethodBody.label),
      holderUserId: z.string().nullable(),
      password: kind === 'password' ? createPasswordSchema(limits) : z.string(),
    }),
    defaultValues: {
      label: attempt?.label ?? '',
      holderUserId: attempt ? attempt.holderUserId : user.id,
      password: '',
    },
    async onSubmit({ password, ...values }) {
      const failedId = attempt?.status === 'failed' ? attempt.id : undefined;
      const method = await addMethod.mutateAsync({
        ...values,
        kind,
        password: password || undefined,
        failedMethodId: failedId,
      });
      sheet.open({ method, submittedPassword: password });
    },
  });

  function fillGeneratedPassword(): void {
    form.setValue('password', generatePassword(limits.minPasswordLength), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      {!isShortScreen && (
        <Stack align="center">
          <IconTile icon={METHOD_ICONS[kind]} size={80} />
        </Stack>
      )}
      <FormTextField
        control={form.control}
        name="label"
        label={t('methods.form.label')}
        placeholder={t(`methods.form.labelPlaceholders.${kind}`)}
      />
      <Controller
        control={form.control}
        name="holderUserId"
        render={({ field, fieldState }) => (
          <HolderPicker
            holders={holders}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {kind === 'password' && (
        <>
          <FormTextField
            control={form.control}
            name="password"
            label={t('methods.form.password')}
            hint={t('methods.form.passwordHint', { ...limits })}
            keyboardType="number-pad"
            autoComplete="off"
          />
          <Button
            variant="secondary"
            icon="dice-outline"
            label={t('methods.form.generate')}
            onPress={fillGeneratedPassword}
          />
        </>
      )}
      <Stack justify="flex-end" style={{ flexGrow: 1 }}>
        <Button
          label={t(`methods.form.submit.${kind}`)}
          loading={form.isSubmitting}
          disabled={!isOnline}
          onPress={form.submit}
        />
      </Stack>
      {sheet.item && (
        <EnrollmentSheet
          {...sheet.props}
          lock={lock}
          limits={limits}
          method={attempt ?? { ...sheet.item.method, status: 'deleted', enrollment: null }}
          password={sheet.item.submittedPassword}
          onRetry={form.submit}
          onDone={() => navigation.dispatch(StackActions.popTo('UnlockMethods', { deviceId: lock.id }))}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={form.formState.isDirty}
        mutation={addMethod}
        isRollbackUnconfirmed={attempt?.status === 'pending' || attempt?.status === 'active'}
      />
    </>
  );
}
