import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { Button, ListGroup, ListRow, Section, Sheet } from '@/components/ui';
import type { SheetControlProps } from '@/hooks/useSheet';
import { selectHome } from '@/stores/preferencesStore';

/** Leads an owner to the transfer or deletion of each home that prevents deleting the account. */
export function OwnedHomesSheet({ homes, ...sheetProps }: SheetControlProps & { homes: Home[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openMembers(homeId: string): void {
    sheetProps.onClose();
    selectHome(homeId);
    navigation.navigate('Members');
  }

  function openHomeSettings(homeId: string): void {
    sheetProps.onClose();
    navigation.navigate('HomeSettings', { homeId });
  }

  return (
    <Sheet
      {...sheetProps}
      icon="home"
      tone="amber"
      title={t('me.deleteAccount.owner.title', { count: homes.length })}
      message={t('me.deleteAccount.owner.message', { count: homes.length })}
    >
      {homes.map(({ id, name }) => (
        <Section key={id} title={name}>
          <ListGroup>
            <ListRow
              icon="swap-horizontal"
              title={t('me.deleteAccount.owner.transfer')}
              onPress={() => openMembers(id)}
            />
            <ListRow
              icon="trash-outline"
              iconTone="red"
              title={t('me.deleteAccount.owner.deleteHome')}
              onPress={() => openHomeSettings(id)}
            />
          </ListGroup>
        </Section>
      ))}
      <Button variant="secondary" label={t('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
