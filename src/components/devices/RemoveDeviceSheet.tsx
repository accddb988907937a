import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { IconList } from '@/components/IconList';
import { ConfirmSheet, showToast } from '@/components/ui';
import { useRemoveDevice } from '@/hooks/useDeviceSettings';
import { useRunWhenFocused } from '@/hooks/useRunWhenFocused';
import type { SheetControlProps } from '@/hooks/useSheet';

import { OfflineLocksNotice } from './OfflineLocksNotice';

export function RemoveDeviceSheet({ device, ...sheetProps }: SheetControlProps & { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWhenFocused = useRunWhenFocused();
  const isOfflineLock = device.type === 'lock' && !device.online;
  const removeDevice = useRemoveDevice(device.id, () => {
    sheetProps.onClose();
    runWhenFocused(() => navigation.navigate('Tabs', undefined, { pop: true }));
    showToast('success', t('device.remove.success', { name: device.name }));
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="trash-outline"
      title={t('device.remove.title', { name: device.name })}
      message={t(`device.remove.message.${isOfflineLock ? 'offlineLock' : device.type}`)}
      confirmLabel={t('device.remove.confirm')}
      loading={removeDevice.isPending}
      onConfirm={removeDevice.mutate}
    >
      {device.type === 'lock' && device.online && (
        <IconList
          items={[
            { icon: 'finger-print', text: t('device.remove.lockEffects.methods') },
            { icon: 'keypad-outline', text: t('device.remove.lockEffects.externalMethods') },
            { icon: 'time-outline', text: t('device.remove.lockEffects.log') },
          ]}
        />
      )}
      <OfflineLocksNotice homeId={device.homeId} lockIds={[device.id]} change="removal" />
    </ConfirmSheet>
  );
}
