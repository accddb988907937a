import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Button, EmptyState, IconButton, StackHeader } from '@/components/ui';
import { useDevice } from '@/hooks/useDevices';
import { useSheet } from '@/hooks/useSheet';
import { useUnlockMethods } from '@/hooks/useUnlockMethods';
import type { ScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/stores/connectionStore';

import { KindSheet } from './components/KindSheet';
import { MethodSections } from './components/MethodSections';

export function UnlockMethodsScreen({ route }: ScreenProps<'UnlockMethods'>) {
  const lock = useDevice(route.params.deviceId);
  return lock ? <LockMethods lock={lock} /> : <MissingDeviceScreen />;
}

function LockMethods({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useUnlockMethods(lock);
  const kindSheet = useSheet(lock.canManage);
  const addButtonProps = {
    label: t('methods.add'),
    disabled: !isOnline || !query.data,
    onPress: kindSheet.open,
  };

  const emptyState = (
    <EmptyState
      illustration={<PorchIllustration badgeIcon="finger-print" />}
      title={t('methods.empty.title')}
      message={t(lock.canManage ? 'methods.empty.managerMessage' : 'methods.empty.memberMessage')}
      action={lock.canManage && <Button {...addButtonProps} />}
    />
  );
  const addButton = lock.canManage && <IconButton {...addButtonProps} variant="accent" icon="add" />;
  return (
    <Screen
      refreshable
      header={<StackHeader title={t('methods.title')} subtitle={lock.name} action={addButton} />}
    >
      <QueryView query={query}>
        {(list) => (list.items.length > 0 ? <MethodSections lock={lock} list={list} /> : emptyState)}
      </QueryView>
      {query.data && <KindSheet {...kindSheet.props} lock={lock} limits={query.data.limits} />}
    </Screen>
  );
}
