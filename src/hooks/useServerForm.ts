import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';

import { ApiError } from '@/api/errors';
import { showToast } from '@/components/ui/Toast';

interface ServerFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** Runs a mutation that has `meta: { handledErrors: 'fields' }`, which shows other errors in a toast. */
  onSubmit: (values: Values) => Promise<unknown>;
}

/** A form that shows the server's field errors under their fields and keeps what was typed. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ServerFormOptions<Values>) {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting } = form.formState;

  async function sendValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = error instanceof ApiError ? error.fields : undefined;
      for (const [field, message] of Object.entries(fieldErrors ?? {})) {
        if (field in values) form.setError(field as Path<Values>, { message });
        else showToast('error', message);
      }
    }
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit(sendValues)();
  }

  return { ...form, submit, isSubmitting };
}
