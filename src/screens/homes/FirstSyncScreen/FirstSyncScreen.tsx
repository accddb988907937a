import { useTranslation } from 'react-i18next';

import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { OnboardingHeader } from '@/components/OnboardingHeader';
import { Screen } from '@/components/Screen';
import { Button, EmptyState, GradientCardSkeleton, ListSkeleton, Skeleton, TabHeader } from '@/components/ui';
import { useRefreshSnapshot } from '@/hooks/useHomes';
import { useConnectionStore } from '@/stores/connectionStore';

/** Shown after signing in, until the phone has its first snapshot. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const refreshSnapshot = useRefreshSnapshot();
  const isOffline = useConnectionStore((state) => state.status === 'offline');

  if (isOffline) {
    return (
      <Screen header={<OnboardingHeader />}>
        <EmptyState
          illustration={<PorchIllustration isUnlit badgeIcon="cloud-offline-outline" badgeTone="neutral" />}
          title={t('common.offline.title')}
          message={t('common.offline.message')}
          action={<Button label={t('common.retry')} onPress={refreshSnapshot} />}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<TabHeader title={<Skeleton width={120} height={32} />} />}>
      <GradientCardSkeleton />
      <Skeleton width={96} height={20} />
      <ListSkeleton rowCount={4} />
    </Screen>
  );
}
