import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { loadNextPage } from '@/api/queryClient';
import { SectionHeader } from '@/components/ui';
import { type Alert, type AlertRow, buildAlertRows } from '@/domain/alerts';
import { formatRelativeDate } from '@/domain/time';
import { getPhoneTimeZone } from '@/domain/timeZones';
import { useInbox } from '@/hooks/useAlerts';
import { useToday } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing } from '@/theme';

import { AlertCard } from './AlertCard';
import { InboxFooter } from './InboxFooter';
import { InboxHeader } from './InboxHeader';

/** Uses the phone's time zone, since the alerts can come from homes in several zones. */
export function AlertList({ onOpenAlert }: { onOpenAlert: (alert: Alert) => void }) {
  const query = useInbox();
  const timeZone = getPhoneTimeZone();
  const today = useToday(timeZone);
  const refreshProps = usePullToRefresh();
  const pages = query.data?.pages;
  const rows = useMemo(
    () => buildAlertRows(pages?.flatMap((page) => page.items) ?? [], timeZone),
    [pages, timeZone],
  );

  function renderRow({ item: row }: { item: AlertRow }) {
    return row.type === 'day' ? (
      <View style={styles.heading}>
        <SectionHeader title={formatRelativeDate(row.date, today, 'long')} />
      </View>
    ) : (
      <View testID="alert-row" style={styles.alert}>
        <AlertCard alert={row.alert} timeZone={timeZone} onPress={() => onOpenAlert(row.alert)} />
      </View>
    );
  }

  return (
    <FlashList
      testID="alert-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.fill}
      ListFooterComponentStyle={styles.fill}
      ListHeaderComponent={<InboxHeader firstPage={pages?.[0]} />}
      ListFooterComponent={<InboxFooter query={query} isEmpty={rows.length === 0} />}
    />
  );
}

const styles = StyleSheet.create({
  // Centers the footer's empty and error states.
  fill: { flexGrow: 1 },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  alert: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
