import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { Button, EmptyState } from '@/components/ui';

/** Replaces the editor when its member, or the right to edit that member, is lost while it is open. */
export function UnavailableState({ reason }: { reason: 'missingMember' | 'forbidden' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<PorchIllustration isUnlit badgeIcon="person" badgeTone="neutral" />}
      title={t(`members.unavailable.${reason}.title`)}
      message={t(`members.unavailable.${reason}.message`)}
      action={<Button label={t('members.unavailable.action')} onPress={navigation.goBack} />}
    />
  );
}
