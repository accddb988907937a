import { useQueryClient } from '@tanstack/react-query';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PorchIllustration } from './illustrations/PorchIllustration';
import { Screen } from './Screen';
import { Button, EmptyState } from './ui';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // A cached response that throws during render is never refetched, because its screen never mounts.
  function handleRetry(): void {
    queryClient.removeQueries();
    onRetry();
  }

  return (
    <Screen>
      <EmptyState
        illustration={<PorchIllustration isUnlit badgeIcon="construct" badgeTone="amber" />}
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        action={<Button label={t('common.retry')} onPress={handleRetry} />}
      />
    </Screen>
  );
}
