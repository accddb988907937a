import { useTranslation } from 'react-i18next';

import { RevocationForm } from '@/components/members/RevocationForm';
import { Button, Sheet, Stack } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';
import { spacing } from '@/theme';

import type { MemberActionProps } from './types';

export function RevokeButton({ home, member, onDone }: MemberActionProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const name = member.displayName;

  function handleRevoked(): void {
    sheet.close();
    onDone(t('members.revoke.done', { name }));
  }

  return (
    <Stack style={{ marginTop: spacing.sm }}>
      <Button
        variant="dangerOutline"
        label={t('members.revoke.action')}
        disabled={!isOnline}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.props}
        icon="person-remove-outline"
        tone="red"
        title={t('members.revoke.title', { name })}
        message={t('members.revoke.message', { home: home.name })}
      >
        <RevocationForm member={member} variant="revoke" onCancel={sheet.close} onRevoked={handleRevoked} />
      </Sheet>
    </Stack>
  );
}
