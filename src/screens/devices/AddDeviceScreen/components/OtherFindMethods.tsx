import { useTranslation } from 'react-i18next';

import { Row, TextButton } from '@/components/ui';
import { listFindMethods } from '@/domain/addDeviceFlow';

import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';

/** Links to the find methods that can still work when the selected one does not. */
export function OtherFindMethods({ flow: { state, dispatch } }: { flow: AddDeviceFlow }) {
  const { t } = useTranslation();
  const findMethods = listFindMethods(state).filter(
    (method) =>
      method !== state.findMethod && (method === 'manual' || state.permissions[method] !== 'denied'),
  );

  return (
    <Row wrap gap="xl" justify="center">
      {findMethods.map((findMethod) => (
        <TextButton
          key={findMethod}
          label={t(`addDevice.find.alternatives.${findMethod}`)}
          onPress={() => dispatch({ type: 'selectFindMethod', findMethod })}
        />
      ))}
    </Row>
  );
}
