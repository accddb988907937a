import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ListGroup, ListRow, Section, Stack, StackHeader } from '@/components/ui';
import { useCurrentHome, useHomes } from '@/hooks/useHomes';
import type { ScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/stores/connectionStore';

import { HomeCard } from './components/HomeCard';

export function HomesScreen({ navigation }: ScreenProps<'Homes'>) {
  const { t } = useTranslation();
  const homes = useHomes();
  const currentHome = useCurrentHome();
  const isOnline = useIsOnline();

  return (
    <Screen refreshable header={<StackHeader title={t('homeSettings.list.title')} />}>
      <Stack gap="md">
        {homes.map((home) => (
          <HomeCard
            key={home.id}
            home={home}
            isCurrent={home.id === currentHome.id}
            onPress={() => navigation.navigate('HomeSettings', { homeId: home.id })}
          />
        ))}
      </Stack>
      <Section title={t('homeSettings.list.addTitle')}>
        <ListGroup>
          <ListRow
            icon="add"
            title={t('home.switcher.create')}
            subtitle={t('homeSettings.list.createHint')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('CreateHome')}
          />
          <ListRow
            icon="ticket"
            title={t('members.join.title')}
            subtitle={t('homeSettings.list.joinHint')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('JoinHome')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
