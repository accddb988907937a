import { useTranslation } from 'react-i18next';

import { IconList } from '@/components/IconList';
import { Text } from '@/components/ui';
import { type BindingFailure, FAILURE_RECOVERIES } from '@/domain/bindingFailures';

import { BindingRing } from '../components/BindingRing';
import { StageChecklist } from '../components/StageChecklist';
import { StepFooter } from '../components/StepFooter';
import { StepScreen } from '../components/StepScreen';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';
import { useExitFlow } from '../hooks/useExitFlow';

export function ProgressStep({ flow }: { flow: AddDeviceFlow }) {
  const { t } = useTranslation();
  const { failure, deviceType } = flow.state;
  const noun = t(`addDevice.nouns.${deviceType}`);
  const footer = failure ? (
    <RecoveryFooter flow={flow} failure={failure} />
  ) : (
    <Text variant="secondary" centered>
      {t('addDevice.progress.closeHint')}
    </Text>
  );

  return (
    <StepScreen
      step="wifi"
      illustration={<BindingRing state={flow.state} />}
      title={t(failure ? `addDevice.failures.${failure}.title` : 'addDevice.progress.title', { noun })}
      hint={t(failure ? `addDevice.failures.${failure}.message` : 'addDevice.progress.hint')}
      footer={footer}
    >
      {failure === 'no_bluetooth' ? <MakerAppSteps /> : <StageChecklist state={flow.state} />}
    </StepScreen>
  );
}

function MakerAppSteps() {
  const { t } = useTranslation();
  return (
    <IconList
      items={[
        { icon: 'wifi', text: t('addDevice.makerAppSteps.connect') },
        { icon: 'qr-code-outline', text: t('addDevice.makerAppSteps.getCode') },
        { icon: 'keypad-outline', text: t('addDevice.makerAppSteps.typeCode') },
      ]}
    />
  );
}

function RecoveryFooter({ flow, failure }: { flow: AddDeviceFlow; failure: BindingFailure }) {
  const { t } = useTranslation();
  const exitFlow = useExitFlow();
  const otherType = flow.state.deviceType === 'lock' ? 'switch' : 'lock';
  const actions = {
    retry: { label: t('common.retry'), onPress: () => flow.startBinding() },
    changeType: {
      label: t('addDevice.recovery.addAs', { noun: t(`addDevice.nouns.${otherType}`) }),
      onPress: () => flow.startBinding({ deviceType: otherType }),
    },
    changeCode: {
      label: t('addDevice.recovery.useOtherCode'),
      onPress: () => flow.dispatch({ type: 'discardCode' }),
    },
    exit: { label: t('addDevice.goHome'), onPress: exitFlow },
  };
  return <StepFooter flow={flow} action={actions[FAILURE_RECOVERIES[failure]]} />;
}
