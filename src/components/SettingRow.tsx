import { useIsOnline } from '@/stores/connectionStore';

import { type IconName, ListRow } from './ui';

interface SettingRowProps {
  icon: IconName;
  title: string;
  value: string;
  canEdit: boolean;
  onEdit: () => void;
}

/** A value that is stored on the server. It is plain text without `canEdit`, and disabled offline. */
export function SettingRow({ canEdit, onEdit, ...rowProps }: SettingRowProps) {
  const isOnline = useIsOnline();
  return (
    <ListRow {...rowProps} iconTone="neutral" disabled={!isOnline} onPress={canEdit ? onEdit : undefined} />
  );
}
