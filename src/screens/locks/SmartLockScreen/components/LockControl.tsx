import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Button, ConfirmSheet, showToast, Stack } from '@/components/ui';
import { DIAL_ACTIONS, type DialAction, getDialState } from '@/domain/dialState';
import { useBoltCommand } from '@/hooks/useDeviceCommands';
import { useSheet } from '@/hooks/useSheet';
import { useConnectionStore } from '@/stores/connectionStore';

import { DialCaption } from './DialCaption';
import { HoldDial } from './HoldDial';

export function LockControl({ lock, timeZone }: { lock: Device; timeZone: string }) {
  const { t } = useTranslation();
  const connection = useConnectionStore((state) => state.status);
  const { sendCommand, pendingAction } = useBoltCommand(lock.id);
  const confirmSheet = useSheet();
  const [isHolding, setIsHolding] = useState(false);
  const state = getDialState(lock, connection, pendingAction);
  // In these states the dial unlocks, although the door may be open.
  const needsLockButton = DIAL_ACTIONS[state]?.hold === 'unlock' && lock.lockState?.bolt !== 'locked';

  function handleAction(action: DialAction): void {
    if (action === 'showHint') showToast('info', t('lock.dial.holdHint'));
    else if (action === 'confirmUnlock') confirmSheet.open();
    else sendCommand(action);
  }

  function handleConfirm(): void {
    confirmSheet.close();
    sendCommand('unlock');
  }

  return (
    <Stack gap="md" align="center">
      <HoldDial
        state={state}
        lockName={lock.name}
        isHolding={isHolding}
        onHoldingChange={setIsHolding}
        onAction={handleAction}
      />
      <DialCaption lock={lock} state={state} isHolding={isHolding} timeZone={timeZone} />
      {needsLockButton && (
        <Button
          variant="secondary"
          icon="lock-closed"
          label={t('lock.lock')}
          onPress={() => sendCommand('lock')}
        />
      )}
      <ConfirmSheet
        {...confirmSheet.props}
        icon="lock-open"
        tone="accent"
        title={t('lock.confirmUnlock.title', { name: lock.name })}
        message={t('lock.confirmUnlock.message')}
        confirmLabel={t('lock.unlock')}
        onConfirm={handleConfirm}
      />
    </Stack>
  );
}
