import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Screen } from '@/components/Screen';
import { TimePicker } from '@/components/TimePicker/TimePicker';
import { Button, SegmentedControl, showToast, Stack, StackHeader } from '@/components/ui';
import { UnavailableState } from '@/components/UnavailableState';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { TIMER_ACTIONS } from '@/domain/timerForm';
import { useCompleteGuide } from '@/hooks/useGuides';
import { useRunWhenFocused } from '@/hooks/useRunWhenFocused';
import { useSaveTimer, useSwitchTimers } from '@/hooks/useTimers';
import type { ScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/stores/connectionStore';

import { useTimerForm } from '../useTimerForm';
import { DateFields } from './DateFields';
import { DeleteTimerButton } from './DeleteTimerButton';
import { LastRunNotice } from './LastRunNotice';
import { RepeatFields } from './RepeatFields';
import { RunPreview } from './RunPreview';

export function TimerEditor({ device, timerId }: { device: Device; timerId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'TimerEditor'>['navigation']>();
  const runWhenFocused = useRunWhenFocused();
  const isOnline = useIsOnline();
  const completeGuide = useCompleteGuide();
  const { data } = useSwitchTimers(device);
  const currentTimer = data?.timers.find(({ id }) => id === timerId);
  // The timer as Switch Detail showed it, so that another phone's change does not reset the form.
  const [timer] = useState(currentTimer);
  const saveTimer = useSaveTimer(device, timer);

  function closeEditor(message: string): void {
    showToast('success', message);
    runWhenFocused(() => navigation.popTo('SwitchDetail', { deviceId: device.id }));
  }

  const form = useTimerForm(timer, async (values) => {
    await saveTimer.mutateAsync(values);
    completeGuide('timer');
    closeEditor(t('timers.editor.saved'));
  });

  if (!device.canManage || (timerId && !currentTimer)) {
    const reason = device.canManage ? 'deleted' : 'forbidden';
    return (
      <Screen header={<StackHeader isModal />}>
        <UnavailableState
          icon="time"
          title={t(`timers.unavailable.${reason}.title`)}
          message={t(`timers.unavailable.${reason}.message`, { name: device.name })}
        />
      </Screen>
    );
  }

  const deleteButton = timer && (
    <DeleteTimerButton device={device} timer={timer} onDeleted={() => closeEditor(t('timers.delete.done'))} />
  );
  const saveButton = (
    <Button
      label={t(timer?.enabled === false ? 'timers.editor.resume' : 'timers.editor.save')}
      disabled={!isOnline}
      loading={form.isSubmitting}
      onPress={form.submit}
    />
  );
  const title = t(timerId ? 'timers.editor.editTitle' : 'timers.editor.newTitle');

  return (
    <Screen
      header={<StackHeader isModal title={title} subtitle={device.name} action={deleteButton} />}
      footer={saveButton}
    >
      <Stack gap="md">
        {timer && <LastRunNotice timer={timer} />}
        <Stack>
          <SegmentedControl
            label={t('timers.editor.action')}
            options={TIMER_ACTIONS.map((value) => ({ value, label: t(`timers.actions.${value}`) }))}
            value={form.values.action}
            onChange={(action) => form.setField('action', action)}
          />
          <TimePicker value={form.values.timeOfDay} onChange={(time) => form.setField('timeOfDay', time)} />
          <RepeatFields form={form} />
        </Stack>
        <DateFields form={form} />
        <RunPreview schedule={form.values} />
      </Stack>
      <UnsavedChangesGuard hasChanges={form.isDirty} mutation={saveTimer} />
    </Screen>
  );
}
