import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '@/api/limits.json';
import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { RoomPicker } from '@/components/rooms/RoomPicker';
import { Button, FieldMessage, FormTextField, Stack, Text } from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { pickChangedFields } from '@/domain/changedFields';
import { createNameSchema } from '@/domain/validation';
import { useDevice } from '@/hooks/useDevices';
import { useUpdateDevice } from '@/hooks/useDeviceSettings';
import { useServerForm } from '@/hooks/useServerForm';
import { useIsOnline } from '@/stores/connectionStore';

import { StepScreen } from '../components/StepScreen';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';

const schema = z.object({
  name: createNameSchema(limits.UpdateDeviceBody.name),
  roomId: z.string().nullable(),
});

export function NameStep({ flow, deviceId }: { flow: AddDeviceFlow; deviceId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateDevice = useUpdateDevice();
  const { deviceType } = flow.state;
  // The values with which the server creates a device.
  const defaultValues: z.infer<typeof schema> = {
    name: t(`addDevice.type.${deviceType}.title`),
    roomId: null,
  };
  const form = useServerForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await updateDevice.mutateAsync({ deviceId, ...pickChangedFields(defaultValues, values) });
      flow.dispatch({ type: 'finishNaming' });
    },
  });
  const room = useController({ control: form.control, name: 'roomId' });

  // The step opens before the snapshot lists the new device.
  const isListed = useDevice(deviceId) !== undefined;
  const [wasListed, setWasListed] = useState(false);
  if (isListed && !wasListed) setWasListed(true);
  if (wasListed && !isListed) return <MissingDeviceScreen />;

  return (
    <StepScreen
      step="name"
      icon="pricetag"
      title={t('addDevice.name.title', { noun: t(`addDevice.nouns.${deviceType}`) })}
      hint={t('addDevice.name.hint')}
      footer={
        <Button
          label={t('addDevice.name.submit')}
          disabled={!isOnline}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('addDevice.name.label')}
        placeholder={t(`addDevice.name.placeholders.${deviceType}`)}
        selectTextOnFocus
        returnKeyType="done"
      />
      <Stack gap="xxs">
        <Text variant="label">{t('rooms.room')}</Text>
        <RoomPicker homeId={flow.homeId} value={room.field.value} onChange={room.field.onChange} />
        <FieldMessage error={room.fieldState.error?.message} />
      </Stack>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} mutation={updateDevice} />
    </StepScreen>
  );
}
