import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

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

    return (
      <Screen>
        <EmptyState
          illustration={<PorchIllustration isUnlit badgeIcon="construct" badgeTone="amber" />}
          title={t('common.errors.crashTitle')}
          message={t('common.errors.crashMessage')}
          action={<Button label={t('common.retry')} onPress={() => this.setState({ hasError: false })} />}
        />
      </Screen>
    );
  }
}
