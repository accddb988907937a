import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { Screen } from '@/components/Screen';
import { Button, EmptyState, StackHeader } from '@/components/ui';

/** Replaces a device's screen when the device is removed while it is open. */
export function MissingDeviceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        illustration={<PorchIllustration isUnlit badgeIcon="help" badgeTone="neutral" />}
        title={t('device.missing.title')}
        message={t('device.missing.message')}
        action={
          <Button
            label={t('device.missing.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        }
      />
    </Screen>
  );
}
