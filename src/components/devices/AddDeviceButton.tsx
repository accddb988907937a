import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useIsOnline } from '@/stores/connectionStore';

export function AddDeviceButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Button
      label={t('home.empty.action')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('AddDevice')}
    />
  );
}
