import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { Screen } from '@/components/Screen';
import { Button, EmptyState, StackHeader } from '@/components/ui';

const BADGES = {
  forbidden: { badgeIcon: 'people', badgeTone: 'neutral' },
  disconnected: { badgeIcon: 'cloud-offline-outline', badgeTone: 'amber' },
  unregistered: { badgeIcon: 'hardware-chip-outline', badgeTone: 'amber' },
} as const;

/** Replaces the flow while no device can be added to the home. */
export function BlockedScreen({ reason }: { reason: keyof typeof BADGES }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<StackHeader isModal title={t('addDevice.title')} />}>
      <EmptyState
        illustration={<PorchIllustration isUnlit {...BADGES[reason]} />}
        title={t(`addDevice.blocked.${reason}.title`)}
        message={t(`addDevice.blocked.${reason}.message`)}
        action={<Button variant="secondary" label={t('addDevice.goHome')} onPress={navigation.goBack} />}
      />
    </Screen>
  );
}
