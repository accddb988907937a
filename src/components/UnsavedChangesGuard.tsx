import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useItemSheet } from '@/hooks/useSheet';

import { ConfirmSheet } from './ui';

/** Asks before Back or Close discards typed input. After saving, leave with `popTo`, which is not asked about. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useItemSheet<NavigationAction>();

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else sheet.open(action);
  });

  function discardChanges(): void {
    sheet.close();
    if (sheet.item) navigation.dispatch(sheet.item);
  }

  return (
    <ConfirmSheet
      {...sheet.props}
      icon="trash-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.action')}
      onConfirm={discardChanges}
    />
  );
}
