import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createNameSchema } from '@/domain/validation';
import { useServerForm } from '@/hooks/useServerForm';
import type { SheetControlProps } from '@/hooks/useSheet';

import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';
import { SheetDismissGuard } from './SheetDismissGuard';
import { FormTextField } from './TextField';

interface NameFormProps {
  label: string;
  /** The name of the API field, whose error appears under the input. */
  field?: string;
  limits: { maxLength: number };
  initialName?: string;
  /** The sheet closes when the promise resolves. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  /** Appears between the input and the buttons. */
  children?: ReactNode;
}

/** Edits a single name. */
export function NameSheet({
  visible,
  title,
  ...formProps
}: NameFormProps & SheetControlProps & { title: string }) {
  return (
    <Sheet visible={visible} onClose={formProps.onClose} title={title}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({
  label,
  field = 'name',
  limits,
  initialName = '',
  onSave,
  onClose,
  children,
}: NameFormProps) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: z.object({ [field]: createNameSchema(limits) }),
    defaultValues: { [field]: initialName },
    async onSubmit(values): Promise<void> {
      // Sending an unchanged name would undo another phone's rename.
      if (isDirty) await onSave(values[field] ?? '');
      onClose();
    },
  });
  const { isDirty } = form.formState;

  return (
    <>
      <FormTextField
        control={form.control}
        name={field}
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {children}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={form.isSubmitting}
          onPress={onClose}
        />
        <Button label={t('common.save')} loading={form.isSubmitting} onPress={form.submit} />
      </ButtonRow>
      <SheetDismissGuard isActive={isDirty || form.isSubmitting} />
    </>
  );
}
