import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Sheet, SheetDismissGuard } from '@/components/ui';
import { useUpdateDevice } from '@/hooks/useDeviceSettings';
import { useCompleteGuide } from '@/hooks/useGuides';
import type { SheetControlProps } from '@/hooks/useSheet';

import { RoomPicker } from './RoomPicker';

/** Moves the device as soon as a room is picked, and then closes. */
export function MoveDeviceSheet({ device, ...sheetProps }: SheetControlProps & { device: Device }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdateDevice();
  const completeGuide = useCompleteGuide();

  function handleMoved(): void {
    completeGuide('room');
    sheetProps.onClose();
  }

  function handleChange(roomId: string | null): void {
    if (!isPending) mutate({ deviceId: device.id, roomId }, { onSuccess: handleMoved });
  }

  return (
    <Sheet {...sheetProps} title={t('rooms.move.title', { name: device.name })}>
      <RoomPicker
        homeId={device.homeId}
        value={(isPending ? variables : device).roomId ?? null}
        onChange={handleChange}
      />
      <SheetDismissGuard isActive={isPending} />
    </Sheet>
  );
}
