import { useTranslation } from 'react-i18next';

import { Button, Row, Stack } from '@/components/ui';
import { useIsOnline } from '@/stores/connectionStore';

import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';

export interface StepAction {
  label: string;
  onPress: () => void;
  loading?: boolean;
}

/** Back, and the step's primary action, which is disabled offline. */
export function StepFooter({ flow, action }: { flow: AddDeviceFlow; action?: StepAction }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Row gap="md">
      <Stack fill>
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => flow.dispatch({ type: 'goBack' })}
        />
      </Stack>
      {action && (
        <Stack style={{ flex: 2 }}>
          <Button {...action} disabled={!isOnline} />
        </Stack>
      )}
    </Row>
  );
}
