import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { getErrorMessage } from '@/api/errors';
import type { ExportProgress } from '@/api/logExport';
import type { Home } from '@/api/types';
import { Button, ButtonRow, Notice, Sheet, Stack, Text } from '@/components/ui';
import { hasActiveFilters, type LogFilters } from '@/domain/logFilters';
import { useLogExport } from '@/hooks/useLogExport';
import type { SheetControlProps } from '@/hooks/useSheet';
import { radii } from '@/theme';

interface ExportControlsProps {
  home: Home;
  filters: LogFilters;
  onClose: () => void;
}

export function ExportSheet({ visible, ...props }: ExportControlsProps & SheetControlProps) {
  const { t } = useTranslation();
  const isFiltered = hasActiveFilters(props.filters) || props.filters.deviceId !== undefined;

  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      icon="share-outline"
      title={t('log.export.title')}
      message={t(isFiltered ? 'log.export.filteredMessage' : 'log.export.allMessage')}
    >
      <ExportControls {...props} />
    </Sheet>
  );
}

function ExportControls({ home, filters, onClose }: ExportControlsProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error, progress } = useLogExport(home, filters);

  return (
    <>
      {isPending && <DownloadProgress progress={progress} />}
      {error && <Notice tone="red" icon="alert-circle-outline" message={getErrorMessage(error)} />}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          label={t(error ? 'common.retry' : 'log.export.action')}
          loading={isPending}
          onPress={() => mutate(undefined, { onSuccess: onClose })}
        />
      </ButtonRow>
    </>
  );
}

function DownloadProgress({ progress }: { progress?: ExportProgress }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          animatedValue={progress?.totalCount ? progress.receivedCount / progress.totalCount : 0}
          style={styles.bar}
        />
      </View>
      <Text variant="secondary" centered tabular>
        {progress ? t('log.export.progress', { ...progress }) : t('log.export.preparing')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radii.pill } });
