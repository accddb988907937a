import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { spacing } from '@/theme';

import { DeleteAccountSheet } from './account/DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';
import { ListGroup, ListRow, Row, Sheet, Text, TextButton } from './ui';

/** Shows the account and the ways out of it, on the screens that come before the tabs. */
export function OnboardingHeader() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const accountSheet = useSheet();
  const signOutSheet = useSheet();
  const deleteSheet = useSheet();

  function replaceAccountSheet(nextSheet: { open: () => void }): void {
    accountSheet.close();
    nextSheet.open();
  }

  return (
    <Row gap="lg" justify="space-between" style={{ minHeight: 56, paddingHorizontal: spacing.xl }}>
      <Text variant="secondary" numberOfLines={1}>
        {user.email}
      </Text>
      <TextButton label={t('auth.account')} onPress={accountSheet.open} />
      <Sheet {...accountSheet.props} title={t('auth.account')} message={user.email}>
        <ListGroup>
          <ListRow
            icon="log-out-outline"
            title={t('auth.signOut.action')}
            onPress={() => replaceAccountSheet(signOutSheet)}
          />
          <ListRow
            icon="trash-outline"
            iconTone="red"
            titleTone="red"
            title={t('me.deleteAccount.action')}
            onPress={() => replaceAccountSheet(deleteSheet)}
          />
        </ListGroup>
      </Sheet>
      <SignOutSheet {...signOutSheet.props} />
      <DeleteAccountSheet {...deleteSheet.props} />
    </Row>
  );
}
