import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { showToast } from '@/components/ui';
import { createTimerSchema, getInitialValues, type TimerValues } from '@/domain/timerForm';
import type { Timer } from '@/domain/timerRuns';
import { useCurrentHome } from '@/hooks/useHomes';
import { useServerForm } from '@/hooks/useServerForm';
import { getServerTimeMs } from '@/stores/connectionStore';

const schema = createTimerSchema(getServerTimeMs);

export type TimerForm = ReturnType<typeof useTimerForm>;

export function useTimerForm(timer: Timer | undefined, onSubmit: (values: TimerValues) => Promise<void>) {
  const { timeZone } = useCurrentHome();
  const [defaultValues] = useState(() => getInitialValues(timer, timeZone, getServerTimeMs()));
  const form = useServerForm({ schema, defaultValues, onSubmit });
  const { errors, isDirty, isSubmitted } = form.formState;
  // Every field has a default value, so none is undefined.
  const values = useWatch({ control: form.control }) as TimerValues;

  function setField<Name extends keyof TimerValues>(name: Name, value: TimerValues[Name]): void {
    form.setValue<keyof TimerValues>(name, value, { shouldDirty: true });
    // Any field can leave the date range without a run. Unpicked days are an error only after Save.
    void form.trigger(isSubmitted ? undefined : 'endDate');
  }

  function submit(): void {
    // The invalid field can be scrolled out of view.
    const issue = schema.safeParse(values).error?.issues[0];
    if (issue) showToast('error', issue.message);
    form.submit();
  }

  return { values, errors, isDirty, isSubmitting: form.isSubmitting, setField, submit };
}
