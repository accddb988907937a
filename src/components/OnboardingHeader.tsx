import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { spacing } from '@/theme';

import { SignOutSheet } from './SignOutSheet';
import { Row, Text, TextButton } from './ui';

/** Shows the account and a way out of it, on the screens that come before the tabs. */
export function OnboardingHeader() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOutSheet = useSheet();

  return (
    <Row gap="lg" justify="space-between" style={{ minHeight: 56, paddingHorizontal: spacing.xl }}>
      <Text variant="secondary" numberOfLines={1}>
        {user.email}
      </Text>
      <TextButton label={t('auth.signOut.action')} onPress={signOutSheet.open} />
      <SignOutSheet {...signOutSheet.props} />
    </Row>
  );
}
