import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { Screen } from '@/components/Screen';
import { SettingRow } from '@/components/SettingRow';
import { SettingsIntro } from '@/components/SettingsIntro';
import { Avatar, FieldMessage, ListGroup, ListRow, NameSheet, Stack, StackHeader } from '@/components/ui';
import { formatInstant } from '@/domain/time';
import { getPhoneTimeZone } from '@/domain/timeZones';
import { useCurrentUser, useUpdateUser } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';

import { AccountSection } from './components/AccountSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const nameSheet = useSheet();
  const date = formatInstant(user.createdAt, getPhoneTimeZone(), 'monthAndYear');

  return (
    <Screen header={<StackHeader title={t('me.profile.title')} />}>
      <SettingsIntro
        illustration={<Avatar name={user.displayName} size={72} />}
        title={user.displayName}
        message={t('me.profile.since', { date })}
      />
      <Stack gap="sm">
        <ListGroup>
          <SettingRow
            icon="pricetag"
            title={t('me.profile.name')}
            value={user.displayName}
            canEdit
            onEdit={nameSheet.open}
          />
          <ListRow icon="mail" iconTone="neutral" title={t('auth.email.label')} value={user.email} />
        </ListGroup>
        <FieldMessage hint={t('me.profile.nameHint')} />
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
