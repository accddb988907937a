import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { SheetDismissGuard } from './SheetDismissGuard';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  /** Replaces Cancel where that word would be ambiguous. */
  cancelLabel?: string;
  onConfirm: () => void;
  /** A sent request cannot be cancelled, so the sheet stays open until its reply. */
  loading?: boolean;
}

/** Says what an action will do. It is destructive unless it has a `tone` other than red. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  loading = false,
  tone = 'red',
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} tone={tone}>
      {children}
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          disabled={loading}
          onPress={sheetProps.onClose}
        />
        <Button
          variant={tone === 'red' ? 'danger' : 'primary'}
          label={confirmLabel}
          loading={loading}
          onPress={onConfirm}
        />
      </ButtonRow>
      <SheetDismissGuard isActive={loading} />
    </Sheet>
  );
}
