import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Toggle } from '@/components/ui';
import { type Alert, ALERT_APPEARANCES } from '@/domain/alerts';
import { type NotificationSettingName, useUpdateNotificationSetting } from '@/hooks/useNotificationSettings';
import { useIsOnline } from '@/stores/connectionStore';

interface AlertToggleRowProps {
  name: NotificationSettingName;
  /** Selects the icon. */
  kind: Alert['kind'];
  isEnabled: boolean;
}

export function AlertToggleRow({ name, kind, isEnabled }: AlertToggleRowProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateSetting = useUpdateNotificationSetting(name);
  const title = t(`alerts.settings.${name}.title`);

  return (
    <ListRow
      leading={<IconTile {...ALERT_APPEARANCES[kind]} round />}
      title={title}
      subtitle={t(`alerts.settings.${name}.detail`)}
      trailing={
        <Toggle
          label={title}
          value={updateSetting.isPending ? updateSetting.variables : isEnabled}
          disabled={!isOnline}
          onChange={updateSetting.mutate}
        />
      }
    />
  );
}
