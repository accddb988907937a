import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, NetworkError } from '@/api/errors';

import { PorchIllustration } from './illustrations/PorchIllustration';
import { Button, EmptyState, ListSkeleton, Notice } from './ui';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shows an error as one line, for a query that fills only a section of the screen. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even if it is stale, or else its loading or error state. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  inline,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return skeleton;
  if (inline) return <RetryNotice error={query.error} onRetry={() => query.refetch()} />;

  return (
    <EmptyState
      illustration={<PorchIllustration isUnlit badgeIcon="cloud-offline-outline" badgeTone="neutral" />}
      title={t('common.errors.loadFailed')}
      message={getErrorMessage(query.error)}
      action={<Button label={t('common.retry')} onPress={() => query.refetch()} />}
    />
  );
}

export function RetryNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isNetworkError = error instanceof NetworkError;
  return (
    <Notice
      tone={isNetworkError ? 'amber' : 'red'}
      icon={isNetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
