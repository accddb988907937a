import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, ListGroup, ListRow } from '@/components/ui';
import { useHomes } from '@/hooks/useHomes';
import { useCurrentUser } from '@/hooks/useSession';

/** The rows that concern the user, whichever home is selected. */
export function AccountGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const homeCount = useHomes().length;

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={user.displayName} size={56} />}
        title={user.displayName}
        subtitle={user.email}
        onPress={() => navigation.navigate('Profile')}
      />
      <ListRow
        icon="home"
        title={t('me.homes')}
        aria-label={t('me.homes')}
        value={String(homeCount)}
        onPress={() => navigation.navigate('Homes')}
      />
      <ListRow
        icon="ticket"
        title={t('members.join.title')}
        onPress={() => navigation.navigate('JoinHome')}
      />
    </ListGroup>
  );
}
