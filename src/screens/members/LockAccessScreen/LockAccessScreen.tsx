import { useTranslation } from 'react-i18next';

import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ui';
import { useDevice } from '@/hooks/useDevices';
import { useHomes } from '@/hooks/useHomes';
import type { ScreenProps } from '@/navigation/types';

import { AccessList } from './components/AccessList';

export function LockAccessScreen({ route }: ScreenProps<'LockAccess'>) {
  const { t } = useTranslation();
  const lock = useDevice(route.params.deviceId);
  const home = useHomes().find(({ id }) => id === lock?.homeId);
  if (!lock || !home) return <MissingDeviceScreen />;

  return (
    <Screen refreshable header={<StackHeader title={t('members.access.title')} subtitle={lock.name} />}>
      <AccessList home={home} lock={lock} />
    </Screen>
  );
}
