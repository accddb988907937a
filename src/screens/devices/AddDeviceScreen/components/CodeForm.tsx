import { useTranslation } from 'react-i18next';

import { ListGroup, TextButton, TextField } from '@/components/ui';
import { normalizeDigits } from '@/domain/text';

import { FindScreen } from './FindScreen';
import { NearbyDeviceRow } from './NearbyDeviceRow';
import { SampleLabel } from './SampleLabel';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';
import { useCodeCheck } from '../hooks/useCodeCheck';

export function CodeForm({ flow }: { flow: AddDeviceFlow }) {
  const { t } = useTranslation();
  const { checkCode, isChecking, error, setError } = useCodeCheck(flow);
  const { typedCode, nearbyDevice } = flow.state;

  function submitCode(): void {
    // Dashes stay, because they are significant in a pasted QR payload.
    if (typedCode.trim()) checkCode(normalizeDigits(typedCode));
    else setError(t('addDevice.code.required'));
  }

  function editCode(text: string): void {
    setError(undefined);
    flow.dispatch({ type: 'editCode', typedCode: text });
  }

  return (
    <FindScreen
      flow={flow}
      action={{ label: t('addDevice.continue'), loading: isChecking, onPress: submitCode }}
    >
      {nearbyDevice && (
        <ListGroup>
          <NearbyDeviceRow
            device={nearbyDevice}
            trailing={
              <TextButton
                label={t('addDevice.bluetooth.change')}
                onPress={() => flow.dispatch({ type: 'selectNearbyDevice', nearbyDevice: null })}
              />
            }
          />
        </ListGroup>
      )}
      <TextField
        label={t('addDevice.code.label')}
        hint={t(nearbyDevice ? 'addDevice.code.nearbyHint' : 'addDevice.code.hint')}
        error={error}
        value={typedCode}
        onChangeText={editCode}
        keyboardType="number-pad"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitCode}
      />
      <SampleLabel />
    </FindScreen>
  );
}
