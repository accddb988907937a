import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { ConfirmSheet, ListGroup, ListRow, Section, showToast } from '@/components/ui';
import { useHomes } from '@/hooks/useHomes';
import { useSignOutOtherPhones } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { OwnedHomesSheet } from './OwnedHomesSheet';

export function AccountSection() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const ownedHomes = useHomes().filter(({ role }) => role === 'owner');
  const signOutOtherPhones = useSignOutOtherPhones();
  const signOutSheet = useSheet();
  const deleteSheet = useSheet();

  function handleSignOut(): void {
    signOutOtherPhones.mutate(undefined, {
      onSuccess({ endedSessionCount }) {
        signOutSheet.close();
        showToast('success', t('me.signOutOthers.done', { count: endedSessionCount }));
      },
    });
  }

  return (
    <Section title={t('me.profile.account')}>
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title={t('me.signOutOthers.action')}
          subtitle={t('me.signOutOthers.detail')}
          disabled={!isOnline}
          onPress={signOutSheet.open}
        />
        <ListRow
          icon="trash-outline"
          iconTone="red"
          titleTone="red"
          title={t('me.deleteAccount.action')}
          subtitle={t('me.deleteAccount.detail')}
          disabled={!isOnline}
          onPress={deleteSheet.open}
        />
      </ListGroup>
      <ConfirmSheet
        {...signOutSheet.props}
        icon="phone-portrait-outline"
        tone="accent"
        title={t('me.signOutOthers.title')}
        message={t('me.signOutOthers.message')}
        confirmLabel={t('me.signOutOthers.confirm')}
        loading={signOutOtherPhones.isPending}
        onConfirm={handleSignOut}
      />
      {ownedHomes.length > 0 ? (
        <OwnedHomesSheet {...deleteSheet.props} homes={ownedHomes} />
      ) : (
        <DeleteAccountSheet {...deleteSheet.props} />
      )}
    </Section>
  );
}
