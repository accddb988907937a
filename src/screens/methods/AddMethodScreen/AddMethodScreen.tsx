import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ui';
import { UnavailableState } from '@/components/UnavailableState';
import { METHOD_ICONS } from '@/domain/eventText';
import type { MethodKind } from '@/domain/unlockMethods';
import { useDevice } from '@/hooks/useDevices';
import { useUnlockMethods } from '@/hooks/useUnlockMethods';
import type { ScreenProps } from '@/navigation/types';

import { MethodForm } from './components/MethodForm';

export function AddMethodScreen({ route }: ScreenProps<'AddMethod'>) {
  const { deviceId, ...formProps } = route.params;
  const lock = useDevice(deviceId);
  return lock ? <AddMethod {...formProps} lock={lock} /> : <MissingDeviceScreen />;
}

function AddMethod(props: { lock: Device; kind: MethodKind; failedMethodId?: string }) {
  const { t } = useTranslation();
  const query = useUnlockMethods(props.lock);

  return (
    <Screen
      layout="form"
      header={
        <StackHeader isModal title={t(`methods.form.titles.${props.kind}`)} subtitle={props.lock.name} />
      }
    >
      {props.lock.canManage ? (
        <QueryView query={query}>{(list) => <MethodForm {...props} list={list} />}</QueryView>
      ) : (
        <UnavailableState
          icon={METHOD_ICONS[props.kind]}
          title={t('methods.form.forbidden.title')}
          message={t('methods.form.forbidden.message')}
        />
      )}
    </Screen>
  );
}
