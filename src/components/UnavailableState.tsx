import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { Button, EmptyState, type IconName } from '@/components/ui';

interface UnavailableStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces an editor when its item, or the permission to edit it, is lost while it is open. */
export function UnavailableState({ icon, title, message }: UnavailableStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<PorchIllustration isUnlit badgeIcon={icon} badgeTone="neutral" />}
      title={title}
      message={message}
      action={<Button label={t('common.goBack')} onPress={navigation.goBack} />}
    />
  );
}
