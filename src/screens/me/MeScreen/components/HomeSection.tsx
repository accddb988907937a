import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';
import { useCurrentHome, useRooms } from '@/hooks/useHomes';
import { useMembers } from '@/hooks/useMembers';

export function HomeSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useCurrentHome();
  const members = useMembers(home.id).data;
  const rooms = useRooms(home.id);
  const rows = [
    { route: 'Members', icon: 'people', title: t('me.members'), count: members?.length },
    { route: 'Rooms', icon: 'grid', title: t('me.rooms'), count: rooms.length },
  ] as const;

  return (
    <Section title={home.name}>
      <ListGroup>
        {rows.map(({ route, icon, title, count }) => (
          <ListRow
            key={route}
            icon={icon}
            title={title}
            aria-label={title}
            value={count?.toString()}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
