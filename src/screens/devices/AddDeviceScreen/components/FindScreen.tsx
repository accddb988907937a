import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SegmentedControl } from '@/components/ui';
import { listFindMethods } from '@/domain/addDeviceFlow';
import { useServices } from '@/services/services';

import { type StepAction, StepFooter } from './StepFooter';
import { StepScreen } from './StepScreen';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';

interface FindScreenProps {
  flow: AddDeviceFlow;
  action?: StepAction;
  children: ReactNode;
}

/** The frame that the find methods share. */
export function FindScreen({ flow, action, children }: FindScreenProps) {
  const { t } = useTranslation();
  const { scanning } = useServices();
  const { state, dispatch } = flow;

  return (
    <StepScreen
      step="find"
      title={t('addDevice.find.title', { noun: t(`addDevice.nouns.${state.deviceType}`) })}
      hint={t(`addDevice.find.hints.${state.nearbyDevice ? 'manual' : state.findMethod}`)}
      footer={<StepFooter flow={flow} action={action} />}
    >
      <SegmentedControl
        label={t('addDevice.find.methodsLabel')}
        options={listFindMethods(state).map((value) => ({
          value,
          label: t(`addDevice.find.methods.${value}`),
        }))}
        value={state.findMethod}
        onChange={(findMethod) => dispatch({ type: 'selectFindMethod', findMethod })}
      />
      {state.permissions.bluetooth === 'denied' && (
        <Notice
          tone="amber"
          icon="bluetooth"
          message={t('addDevice.find.bluetoothDenied')}
          action={{ label: t('addDevice.settings'), onPress: () => void scanning.openSettings('app') }}
        />
      )}
      {children}
    </StepScreen>
  );
}
