import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { Screen } from '@/components/Screen';
import { Avatar, Intro, ListGroup, NameSheet, Stack, StackHeader, Text, ValueRow } from '@/components/ui';
import { formatInstant } from '@/domain/time';
import { getPhoneTimeZone } from '@/domain/timeZones';
import { useCurrentUser, useUpdateUser } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';
import { spacing } from '@/theme';

import { AccountSection } from './components/AccountSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const updateUser = useUpdateUser();
  const nameSheet = useSheet();
  const date = formatInstant(user.createdAt, getPhoneTimeZone(), 'monthAndYear');

  return (
    <Screen header={<StackHeader title={t('me.profile.title')} />}>
      <Stack gap="md" style={{ paddingBottom: spacing.sm }}>
        <Stack align="center">
          <Avatar name={user.displayName} size={72} />
        </Stack>
        <Intro compact title={user.displayName} message={t('me.profile.since', { date })} />
      </Stack>
      <Stack gap="sm">
        <ListGroup>
          <ValueRow
            label={t('me.profile.name')}
            value={user.displayName}
            disabled={!isOnline}
            onPress={nameSheet.open}
          />
          <ValueRow label={t('auth.email.label')} value={user.email} />
        </ListGroup>
        <Text variant="secondary" style={{ paddingHorizontal: spacing.xs }}>
          {t('me.profile.nameHint')}
        </Text>
      </Stack>
      <AccountSection />
      <NameSheet
        {...nameSheet.props}
        title={t('me.editName')}
        label={t('auth.name.label')}
        field="displayName"
        limits={limits.UpdateUserBody.displayName}
        initialName={user.displayName}
        onSave={(displayName) => updateUser.mutateAsync({ displayName })}
      />
    </Screen>
  );
}
