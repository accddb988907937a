import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui';
import { useServices } from '@/services/services';

import { FindScreen } from './FindScreen';
import { OtherFindMethods } from './OtherFindMethods';
import { QrScanner } from './QrScanner';
import { StatusPanel } from './StatusPanel';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';

export function CameraFinder({ flow }: { flow: AddDeviceFlow }) {
  const { t } = useTranslation();
  const { scanning } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const { setupCode, permissions } = flow.state;

  if (setupCode) {
    const acceptCode = () => flow.dispatch({ type: 'acceptCode', setupCode });
    return (
      <FindScreen flow={flow} action={{ label: t('addDevice.continue'), onPress: acceptCode }}>
        <StatusPanel
          icon="qr-code"
          tone="green"
          title={t('addDevice.camera.scanned.title')}
          message={t('addDevice.camera.scanned.message')}
        >
          <TextButton
            label={t('addDevice.camera.scanAgain')}
            onPress={() => flow.dispatch({ type: 'discardCode' })}
          />
        </StatusPanel>
      </FindScreen>
    );
  }

  const problem = permissions.camera === 'denied' ? 'denied' : hasFailed && 'failed';
  const actions = {
    denied: { label: t('addDevice.openSettings'), onPress: () => void scanning.openSettings('app') },
    failed: { label: t('common.retry'), onPress: () => setHasFailed(false) },
  };
  return (
    <FindScreen flow={flow}>
      {problem ? (
        <StatusPanel
          icon="camera-outline"
          title={t(`addDevice.camera.${problem}.title`)}
          message={t(`addDevice.camera.${problem}.message`)}
          action={actions[problem]}
        >
          <OtherFindMethods flow={flow} />
        </StatusPanel>
      ) : (
        <QrScanner flow={flow} onCameraError={() => setHasFailed(true)} />
      )}
    </FindScreen>
  );
}
