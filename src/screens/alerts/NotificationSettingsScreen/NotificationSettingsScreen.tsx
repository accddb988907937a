import { useTranslation } from 'react-i18next';

import { PermissionHint } from '@/components/alerts/PermissionHint';
import { IconList } from '@/components/IconList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { FieldMessage, ListGroup, ListSkeleton, Notice, Section, StackHeader } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotifications';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';

import { AlertToggleRow } from './components/AlertToggleRow';

const SETTINGS = [
  { name: 'lowBattery', kind: 'low_battery' },
  { name: 'deniedAttempts', kind: 'denied_attempt' },
  { name: 'lockProblems', kind: 'lock_jammed' },
  { name: 'unlocksByOthers', kind: 'unlocked' },
] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const query = useNotificationSettings();

  return (
    <Screen refreshable header={<StackHeader title={t('alerts.settings.title')} />}>
      <PermissionHint />
      {permission === 'granted' && (
        <Notice tone="green" icon="checkmark-circle" message={t('alerts.permission.granted')} />
      )}
      <Section title={t('alerts.settings.section')}>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={SETTINGS.length} />} inline>
          {(settings) => (
            <ListGroup>
              {SETTINGS.map(({ name, kind }) => (
                <AlertToggleRow key={name} name={name} kind={kind} isEnabled={settings[name]} />
              ))}
            </ListGroup>
          )}
        </QueryView>
        <FieldMessage hint={t('alerts.settings.scope')} />
      </Section>
      <Section title={t('alerts.settings.delivery.title')}>
        <IconList
          items={[
            { icon: 'notifications-outline', text: t('alerts.settings.delivery.inbox') },
            { icon: 'phone-portrait-outline', text: t('alerts.settings.delivery.notification') },
            { icon: 'mail-outline', text: t('alerts.settings.delivery.email') },
          ]}
        />
      </Section>
    </Screen>
  );
}
