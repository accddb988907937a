import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showToast, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useRequestCode } from '@/hooks/useSession';
import { spacing } from '@/theme';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

  function handleSuccess(): void {
    setSentAt(now);
    showToast('success', t('auth.code.resent'));
    onResent();
  }

  if (remainingSeconds > 0) {
    return (
      <Text variant="secondary" centered tabular style={{ paddingVertical: spacing.lg }}>
        {t('auth.code.resendCountdown', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      label={t('auth.code.resend')}
      loading={requestCode.isPending}
      onPress={() => requestCode.mutate({ email }, { onSuccess: handleSuccess })}
    />
  );
}
