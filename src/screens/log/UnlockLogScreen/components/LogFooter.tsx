import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Home } from '@/api/types';
import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { QueryView, RetryNotice } from '@/components/QueryView';
import { Button, EmptyState, IconTile, ListSkeleton, Stack, Text } from '@/components/ui';
import { hasActiveFilters, type LogFilters } from '@/domain/logFilters';
import { formatInstant } from '@/domain/time';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useLogFilterOptions } from '@/hooks/useUnlockEvents';
import type { UnlockLogQuery } from '@/hooks/useUnlockLog';
import { spacing } from '@/theme';

interface LogFooterProps {
  home: Home;
  filters: LogFilters;
  query: UnlockLogQuery;
  isEmpty: boolean;
  onClearFilters: () => void;
}

/** What follows the rows: a loading or error state, an empty state, or the start of the history. */
export function LogFooter({ home, filters, query, isEmpty, onClearFilters }: LogFooterProps) {
  const insets = useSafeAreaInsets();

  function renderLoadedState() {
    if (query.isFetchNextPageError && !query.isFetching)
      return <RetryNotice error={query.error} onRetry={() => query.fetchNextPage()} />;
    if (query.hasNextPage) return <ListSkeleton rowCount={2} />;
    if (isEmpty) return <EmptyLog isFiltered={hasActiveFilters(filters)} onClearFilters={onClearFilters} />;
    return <EndOfLog home={home} filters={filters} />;
  }

  return (
    <View style={{ padding: spacing.lg, paddingTop: spacing.sm, paddingBottom: insets.bottom + spacing.xl }}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={6} />}>
        {renderLoadedState}
      </QueryView>
    </View>
  );
}

function EmptyLog({ isFiltered, onClearFilters }: { isFiltered: boolean; onClearFilters: () => void }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const state = isFiltered ? 'noMatches' : 'empty';
  return (
    <EmptyState
      illustration={
        <PorchIllustration width={isShortScreen ? 140 : 200} badgeIcon={isFiltered ? 'search' : 'time'} />
      }
      title={t(`log.${state}.title`)}
      message={t(`log.${state}.message`)}
      action={isFiltered && <Button label={t('log.noMatches.action')} onPress={onClearFilters} />}
    />
  );
}

function EndOfLog({ home, filters }: Pick<LogFooterProps, 'home' | 'filters'>) {
  const { t } = useTranslation();
  const lock = useLogFilterOptions(home).data?.locks.find(({ id }) => id === filters.deviceId);
  const date = formatInstant(lock?.boundAt ?? home.createdAt, home.timeZone, 'shortDateWithYear');

  return (
    <Stack gap="sm" align="center">
      <IconTile round icon="flag" tone="neutral" />
      <Text variant="secondary" centered>
        {hasActiveFilters(filters) ? t('log.endOfMatches') : t('log.historyStart', { date })}
      </Text>
    </Stack>
  );
}
