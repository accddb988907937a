import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, showToast } from '@/components/ui';
import { useReplayGuides } from '@/hooks/useGuides';
import { useCurrentHome } from '@/hooks/useHomes';
import { useIsOnline } from '@/stores/connectionStore';

export function AppSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = useCurrentHome();
  const isOnline = useIsOnline();
  const replayGuides = useReplayGuides();

  function showGuides(): void {
    if (!canManage) return showToast('info', t('me.guidesUnavailable'));
    if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Home' });
  }

  return (
    <Section title={t('me.app')}>
      <ListGroup>
        <ListRow
          icon="notifications"
          title={t('alerts.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="sparkles"
          title={t('me.replayGuides')}
          disabled={!isOnline || replayGuides.isPending}
          onPress={() => replayGuides.mutate(undefined, { onSuccess: showGuides })}
        />
      </ListGroup>
    </Section>
  );
}
