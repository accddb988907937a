import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/connectionStore';

import { Viewfinder } from './Viewfinder';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';
import { useCodeCheck } from '../hooks/useCodeCheck';

export function QrScanner({ flow, onCameraError }: { flow: AddDeviceFlow; onCameraError: () => void }) {
  const { t } = useTranslation();
  const { CameraPreview } = useServices().scanning;
  const isOnline = useIsOnline();
  const { checkCode, isChecking, error, setError } = useCodeCheck(flow);
  const liveRegionProps = useLiveRegion(error);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera reports a code on every frame, and checks are rate-limited.
  const checkedTexts = useRef(new Set<string>());
  // Two codes in one frame arrive before `isChecking` changes, and the second would supersede the first.
  const isBusy = useRef(false);

  function handleScan(text: string): void {
    if (!isOnline || isBusy.current || checkedTexts.current.has(text)) return;
    isBusy.current = true;
    checkedTexts.current.add(text);
    checkCode(text, () => (isBusy.current = false));
  }

  function resetScanner(): void {
    checkedTexts.current.clear();
    setError(undefined);
  }

  return (
    <>
      {error && (
        <View role="alert" {...liveRegionProps}>
          <Notice
            tone="red"
            icon="alert-circle-outline"
            message={error}
            action={{ label: t('common.retry'), onPress: resetScanner }}
          />
        </View>
      )}
      <Viewfinder
        isChecking={isChecking}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      >
        {flow.state.permissions.camera === 'granted' && (
          <CameraPreview isTorchOn={isTorchOn} onScan={handleScan} onError={onCameraError} />
        )}
      </Viewfinder>
    </>
  );
}
