import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Badge, Button, ButtonRow, ConfirmSheet, ListGroup, Notice, Sheet, ValueRow } from '@/components/ui';
import { METHOD_ICONS } from '@/domain/eventText';
import { type DateKey, formatInstant, formatTimestamp, getDateKey } from '@/domain/time';
import {
  formatFailureReason,
  getMethodIconTone,
  getMethodState,
  isRevocationPending,
  METHOD_STATE_TONES,
  type UnlockMethod,
} from '@/domain/unlockMethods';
import { useCurrentHome } from '@/hooks/useHomes';
import { useNow } from '@/hooks/useNow';
import { type SheetControlProps, useSheet } from '@/hooks/useSheet';
import { useDeleteMethod } from '@/hooks/useUnlockMethods';
import { useIsOnline } from '@/stores/connectionStore';

interface MethodSheetProps extends SheetControlProps {
  lock: Device;
  method: UnlockMethod;
}

export function MethodSheet({ lock, method, visible, onClose }: MethodSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deleteMethod = useDeleteMethod(lock);
  const confirmSheet = useSheet();
  const state = getMethodState(method);
  const { kind, label } = method;

  function handleRetry(): void {
    onClose();
    navigation.navigate('AddMethod', { deviceId: lock.id, kind, failedMethodId: method.id });
  }

  function handleDelete(): void {
    onClose();
    if (method.status === 'active') confirmSheet.open();
    else deleteMethod.mutate(method.id);
  }

  return (
    <>
      <Sheet
        visible={visible}
        onClose={onClose}
        icon={METHOD_ICONS[kind]}
        tone={getMethodIconTone(state)}
        title={label}
        message={t(`events.methods.${kind}`)}
      >
        {state === 'failed' && (
          <Notice tone="red" icon="alert-circle-outline" message={formatFailureReason(method)} />
        )}
        {isRevocationPending(state) && (
          <Notice
            tone="amber"
            icon="warning-outline"
            message={t(lock.online ? 'methods.stillWorksOnline' : 'methods.stillWorks')}
          />
        )}
        {method.isExternal && <Notice message={t('methods.details.externalHint')} />}
        <MethodDetails method={method} onLeave={onClose} />
        {method.canDelete && state !== 'removing' && (
          <ButtonRow>
            <Button
              variant="dangerOutline"
              label={t(state === 'pending' ? 'methods.details.stopAdding' : 'methods.delete.action')}
              disabled={!isOnline}
              onPress={handleDelete}
            />
            {state === 'failed' && lock.canManage && (
              <Button label={t('common.retry')} disabled={!isOnline} onPress={handleRetry} />
            )}
          </ButtonRow>
        )}
      </Sheet>
      <ConfirmSheet
        {...confirmSheet.props}
        icon="trash-outline"
        title={t('methods.delete.title', { label })}
        message={t(lock.online ? 'methods.delete.message' : 'methods.delete.offlineMessage', {
          name: lock.name,
        })}
        confirmLabel={t('methods.delete.action')}
        loading={deleteMethod.isPending}
        onConfirm={() => deleteMethod.mutate(method.id, { onSuccess: confirmSheet.close })}
      />
    </>
  );
}

function MethodDetails({ method, onLeave }: { method: UnlockMethod; onLeave: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCurrentHome();
  const now = useNow();
  const state = getMethodState(method);
  const { id, deviceId, kind, lastUsedAt } = method;

  function openLog(date: DateKey): void {
    onLeave();
    navigation.navigate('UnlockLog', {
      deviceId,
      method: [kind],
      startDate: date,
      endDate: date,
      lastUseMethodId: id,
    });
  }

  return (
    <ListGroup>
      <ValueRow
        label={t('methods.details.status')}
        value={<Badge tone={METHOD_STATE_TONES[state]} label={t(`methods.states.${state}`)} />}
      />
      <ValueRow label={t('methods.details.holder')} value={method.holderName ?? t('methods.noHolder')} />
      <ValueRow
        label={t('methods.details.added')}
        value={formatInstant(method.createdAt, timeZone, 'shortDateWithYear')}
      />
      <ValueRow
        label={t('methods.details.lastUsed')}
        value={lastUsedAt ? formatTimestamp(lastUsedAt, timeZone, now) : t('methods.details.neverUsed')}
        onPress={lastUsedAt ? () => openLog(getDateKey(lastUsedAt, timeZone)) : undefined}
      />
    </ListGroup>
  );
}
