import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { QueryView, RetryNotice } from '@/components/QueryView';
import { Button, EmptyState, ListSkeleton, Text } from '@/components/ui';
import type { InboxQuery } from '@/hooks/useAlerts';
import { spacing } from '@/theme';

interface InboxFooterProps {
  query: InboxQuery;
  isEmpty: boolean;
}

/** What follows the alerts: a loading or error state, the empty state, or the end of the inbox. */
export function InboxFooter({ query, isEmpty }: InboxFooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flexGrow: 1, padding: spacing.lg, paddingBottom: insets.bottom + spacing.xl }}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={5} />}>
        {() => (isEmpty ? <EmptyInbox /> : <PagingStatus query={query} />)}
      </QueryView>
    </View>
  );
}

function PagingStatus({ query }: { query: InboxQuery }) {
  const { t } = useTranslation();
  if (query.isFetchNextPageError && !query.isFetching)
    return <RetryNotice error={query.error} onRetry={() => query.fetchNextPage()} />;
  if (query.hasNextPage) return <ListSkeleton rowCount={1} />;

  return (
    <Text variant="caption" centered>
      {t('alerts.retention')}
    </Text>
  );
}

function EmptyInbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<PorchIllustration badgeIcon="notifications" />}
      title={t('alerts.empty.title')}
      message={t('alerts.empty.message')}
      action={
        <Button
          variant="secondary"
          label={t('alerts.empty.action')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    />
  );
}
