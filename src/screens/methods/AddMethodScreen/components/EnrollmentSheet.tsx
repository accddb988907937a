import { useTranslation } from 'react-i18next';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

import type { Device } from '@/api/types';
import { Button, ButtonRow, Card, Icon, Notice, ProgressRing, Pulse, Sheet, Text } from '@/components/ui';
import { TRANSITION_DURATION_MS } from '@/config/timings';
import { METHOD_ICONS } from '@/domain/eventText';
import { joinDetails } from '@/domain/text';
import {
  formatEnrollmentPrompt,
  formatFailureReason,
  METHOD_STATE_TONES,
  type MethodLimits,
  type UnlockMethod,
} from '@/domain/unlockMethods';
import { useNow } from '@/hooks/useNow';
import type { SheetControlProps } from '@/hooks/useSheet';
import { useDeleteMethod } from '@/hooks/useUnlockMethods';
import { useServices } from '@/services/services';

interface EnrollmentSheetProps extends SheetControlProps {
  lock: Device;
  limits: MethodLimits;
  method: UnlockMethod;
  /** Empty for a fingerprint or a card. */
  password: string;
  onRetry: () => void;
  onDone: () => void;
}

/** Follows a new method until the lock confirms it. Closing it earlier deletes the method. */
export function EnrollmentSheet({
  lock,
  limits,
  method,
  password,
  onRetry,
  onDone,
  visible,
  onClose,
}: EnrollmentSheetProps) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const deleteMethod = useDeleteMethod(lock);
  const { kind, label, status, enrollment } = method;

  function handleClose(): void {
    onClose();
    if (status === 'active') onDone();
    else if (status !== 'deleted') deleteMethod.mutate(method.id);
  }

  function handleRetry(): void {
    onClose();
    onRetry();
  }

  const sheetProps = { visible, onClose: handleClose, illustration: <EnrollmentRing method={method} /> };
  const cancelButton = <Button variant="secondary" label={t('common.cancel')} onPress={handleClose} />;

  if (status === 'active') {
    const message = password
      ? t('methods.enrollment.passwordMessage')
      : t('methods.enrollment.successMessage', { label, name: lock.name });
    return (
      <Sheet {...sheetProps} title={t(`methods.enrollment.success.${kind}`)} message={message}>
        <SuccessActions lockName={lock.name} password={password} onDone={handleClose} />
      </Sheet>
    );
  }

  if (status === 'deleted') {
    return (
      <Sheet
        {...sheetProps}
        title={t('methods.enrollment.deleted')}
        message={t('methods.enrollment.deletedMessage', { label })}
      >
        <Button variant="secondary" label={t('common.goBack')} onPress={handleClose} />
      </Sheet>
    );
  }

  if (!enrollment) {
    return (
      <Sheet {...sheetProps} title={t('methods.enrollment.failed')} message={formatFailureReason(method)}>
        <ButtonRow>
          {cancelButton}
          <Button label={t('common.retry')} onPress={handleRetry} />
        </ButtonRow>
      </Sheet>
    );
  }

  const remainingSeconds = Math.max(0, Math.floor((Date.parse(enrollment.expiresAt) - now) / 1000));
  const message = joinDetails(
    (enrollment.requiredScanCount ?? 0) > 1 && t('methods.enrollment.touches', { ...enrollment }),
    t('methods.enrollment.secondsLeft', { count: remainingSeconds }),
  );
  return (
    <Sheet {...sheetProps} title={formatEnrollmentPrompt(method, limits)} message={message}>
      {!lock.online && (
        <Notice tone="amber" icon="cloud-offline-outline" message={t('methods.failures.offline')} />
      )}
      {limits.localEnrollmentKinds.includes(kind) && <Notice message={t('methods.enrollment.localHint')} />}
      {cancelButton}
    </Sheet>
  );
}

function EnrollmentRing({ method: { kind, status, enrollment } }: { method: UnlockMethod }) {
  const tone = enrollment ? 'accent' : METHOD_STATE_TONES[status];
  const fraction = enrollment ? enrollment.completedScanCount / (enrollment.requiredScanCount || 1) : 1;
  const progress = useDerivedValue(() => withTiming(fraction, { duration: TRANSITION_DURATION_MS }));

  return (
    <ProgressRing progress={progress} size={168} strokeWidth={8} tone={tone}>
      <Pulse active={status === 'pending'}>
        <Icon name={status === 'active' ? 'checkmark' : METHOD_ICONS[kind]} tone={tone} size={88} />
      </Pulse>
    </ProgressRing>
  );
}

function SuccessActions({
  lockName,
  password,
  onDone,
}: {
  lockName: string;
  password: string;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const doneButton = <Button label={t('common.done')} onPress={onDone} />;
  if (!password) return doneButton;

  return (
    <>
      <Card>
        <Text
          variant="display"
          tone="accent"
          centered
          tabular
          selectable
          maxFontSizeMultiplier={1.2}
          style={{ letterSpacing: 4 }}
        >
          {password}
        </Text>
      </Card>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('methods.enrollment.share')}
          onPress={() => shareText(t('methods.enrollment.shareText', { name: lockName, password }))}
        />
        {doneButton}
      </ButtonRow>
    </>
  );
}
