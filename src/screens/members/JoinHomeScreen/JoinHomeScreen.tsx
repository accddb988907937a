import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Screen } from '@/components/Screen';
import { Button, CodeField, Intro, Stack, StackHeader } from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { INVITE_CODE_FORMAT } from '@/domain/invites';
import { useHomes } from '@/hooks/useHomes';
import { useRedeemInvite } from '@/hooks/useInvites';
import { useOpenNewHome } from '@/hooks/useOpenNewHome';
import { useIsOnline } from '@/stores/connectionStore';

export function JoinHomeScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFirstHome = useHomes().length === 0;
  const redeemInvite = useRedeemInvite();
  const openNewHome = useOpenNewHome();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  function submitCode(typedCode: string): void {
    const isComplete = typedCode.length === INVITE_CODE_FORMAT.length && /^[A-Z0-9]+$/.test(typedCode);
    setError(isComplete ? undefined : t('members.join.incomplete'));
    if (!isComplete) return;
    redeemInvite.mutate(typedCode, {
      // The first home replaces the whole navigator.
      onSuccess: isFirstHome ? undefined : ({ homeId }) => openNewHome(homeId),
      onError: (cause) => setError(getErrorMessage(cause)),
    });
  }

  function handleChangeCode(nextCode: string): void {
    if (nextCode === code || redeemInvite.isPending) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === INVITE_CODE_FORMAT.length) submitCode(nextCode);
  }

  return (
    <Screen layout="form" header={<StackHeader />}>
      <Stack gap="xl">
        <Intro icon="ticket" title={t('members.join.title')} message={t('members.join.message')} />
        <CodeField
          label={t('members.join.label')}
          format={INVITE_CODE_FORMAT}
          value={code}
          error={error}
          onChangeText={handleChangeCode}
          onSubmitEditing={() => !redeemInvite.isPending && submitCode(code)}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          keyboardType="ascii-capable"
          returnKeyType="join"
        />
        <Button
          label={t('members.join.submit')}
          loading={redeemInvite.isPending}
          disabled={!isOnline}
          onPress={() => submitCode(code)}
        />
      </Stack>
      <UnsavedChangesGuard hasChanges={false} mutation={redeemInvite} />
    </Screen>
  );
}
