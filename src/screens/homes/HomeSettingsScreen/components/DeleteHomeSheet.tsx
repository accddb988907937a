import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { OfflineLocksNotice } from '@/components/devices/OfflineLocksNotice';
import { ExportSheet } from '@/components/events/ExportSheet';
import { ConfirmSheet, ListGroup, ListRow } from '@/components/ui';
import { useDeleteHome } from '@/hooks/useHomes';
import { type SheetControlProps, useSheet } from '@/hooks/useSheet';

export function DeleteHomeSheet({ home, ...sheetProps }: SheetControlProps & { home: Home }) {
  const { t } = useTranslation();
  const deleteHome = useDeleteHome(home);
  const exportSheet = useSheet();

  return (
    <>
      <ConfirmSheet
        {...sheetProps}
        icon="trash-outline"
        title={t('homeSettings.delete.title', { name: home.name })}
        message={t('homeSettings.delete.message')}
        confirmLabel={t('homeSettings.delete.confirm')}
        loading={deleteHome.isPending}
        onConfirm={deleteHome.mutate}
      >
        <OfflineLocksNotice homeId={home.id} change="removal" />
        <ListGroup>
          <ListRow
            icon="share-outline"
            title={t('homeSettings.delete.exportTitle')}
            subtitle={t('homeSettings.delete.exportHint')}
            onPress={exportSheet.open}
          />
        </ListGroup>
      </ConfirmSheet>
      <ExportSheet {...exportSheet.props} home={home} filters={{}} />
    </>
  );
}
