import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, showToast } from '@/components/ui';
import { useReplayGuides } from '@/hooks/useGuides';
import { useIsOnline } from '@/stores/connectionStore';

export function AppSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const replayGuides = useReplayGuides();

  function handleReplay(): void {
    replayGuides.mutate(undefined, { onSuccess: () => showToast('success', t('me.guidesReset')) });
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
          onPress={handleReplay}
        />
      </ListGroup>
    </Section>
  );
}
