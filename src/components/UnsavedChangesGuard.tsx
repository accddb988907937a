import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/errors';
import { useItemSheet } from '@/hooks/useSheet';

import { ConfirmSheet, showToast } from './ui';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** The mutation that saves the form. The screen cannot be left while it is pending. */
  mutation?: { isPending: boolean; error: Error | null };
  /** The server has the input, and has not confirmed a request that undoes it. */
  isRollbackUnconfirmed?: boolean;
}

/** Asks before Back or Close discards typed input. After saving, leave with `popTo`, which is not asked about. */
export function UnsavedChangesGuard({
  hasChanges,
  mutation,
  isRollbackUnconfirmed,
}: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useItemSheet<NavigationAction>();
  const isPending = mutation?.isPending ?? false;
  // Stays set after a refused retry, because the earlier request may still have been applied.
  const [hasLostReply, setHasLostReply] = useState(false);
  if (mutation?.error instanceof NetworkError && !hasLostReply) setHasLostReply(true);
  const isOutcomeUnknown = hasLostReply || isRollbackUnconfirmed;
  const variant = isOutcomeUnknown ? 'unconfirmed' : 'discard';

  usePreventRemove(hasChanges || isPending, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else if (isPending) showToast('info', t('common.stillSaving'));
    else sheet.open(action);
  });

  function leaveScreen(): void {
    sheet.close();
    if (sheet.item) navigation.dispatch(sheet.item);
  }

  return (
    <ConfirmSheet
      {...sheet.props}
      icon={isOutcomeUnknown ? 'cloud-offline-outline' : 'trash-outline'}
      tone={isOutcomeUnknown ? 'amber' : 'red'}
      title={t(`common.${variant}.title`)}
      message={t(`common.${variant}.message`)}
      confirmLabel={t(`common.${variant}.action`)}
      onConfirm={leaveScreen}
    />
  );
}
