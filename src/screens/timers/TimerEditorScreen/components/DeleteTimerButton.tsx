import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { ConfirmSheet, IconButton } from '@/components/ui';
import { formatTimeOfDay } from '@/domain/timeOfDay';
import type { Timer } from '@/domain/timerRuns';
import { useSheet } from '@/hooks/useSheet';
import { useDeleteTimer } from '@/hooks/useTimers';
import { useIsOnline } from '@/stores/connectionStore';

interface DeleteTimerButtonProps {
  device: Device;
  timer: Timer;
  onDeleted: () => void;
}

export function DeleteTimerButton({ device, timer, onDeleted }: DeleteTimerButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const deleteTimer = useDeleteTimer(device, timer.id, () => {
    sheet.close();
    onDeleted();
  });

  return (
    <>
      <IconButton
        variant="accent"
        icon="trash-outline"
        label={t('timers.delete.open')}
        disabled={!isOnline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        icon="trash-outline"
        title={t('timers.delete.title')}
        message={t(`timers.delete.${timer.action}`, {
          name: device.name,
          time: formatTimeOfDay(timer.timeOfDay),
        })}
        confirmLabel={t('timers.delete.confirm')}
        loading={deleteTimer.isPending}
        onConfirm={() => deleteTimer.mutate()}
      />
    </>
  );
}
