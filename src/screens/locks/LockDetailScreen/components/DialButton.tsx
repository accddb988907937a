import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Button } from '@/components/ui';
import { useIsOnline } from '@/stores/connectionStore';
import { selectHome, selectLock } from '@/stores/preferencesStore';

export function DialButton({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function openDial(): void {
    selectHome(lock.homeId);
    selectLock(lock.id);
    navigation.navigate('Tabs', { screen: 'SmartLock' }, { pop: true });
  }

  return (
    <Button icon="key" label={t('lock.openDial')} disabled={!isOnline || !lock.online} onPress={openDial} />
  );
}
