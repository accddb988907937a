import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import type { Home } from '@/api/types';
import { SettingRow } from '@/components/SettingRow';
import { TimeZoneSheet } from '@/components/TimeZoneSheet';
import { FieldMessage, ListGroup, NameSheet, showToast, Stack } from '@/components/ui';
import { formatTimeZone, getTimeZoneCity } from '@/domain/timeZones';
import { useUpdateHome } from '@/hooks/useHomes';
import { useNow } from '@/hooks/useNow';
import { useSheet } from '@/hooks/useSheet';

export function HomeFields({ home }: { home: Home }) {
  const { t } = useTranslation();
  const now = useNow();
  const updateName = useUpdateHome(home.id, 'fields');
  const updateTimeZone = useUpdateHome(home.id);
  const nameSheet = useSheet(home.canManage);
  const timeZoneSheet = useSheet(home.canManage);

  function handleTimeZoneSelect(timeZone: string): void {
    const message = t('homeSettings.timeZoneSaved', { name: home.name, city: getTimeZoneCity(timeZone) });
    updateTimeZone.mutate({ timeZone }, { onSuccess: () => showToast('success', message) });
  }

  return (
    <Stack gap="sm">
      <ListGroup>
        <SettingRow
          icon="pricetag"
          title={t('homeSettings.name')}
          value={home.name}
          canEdit={home.canManage}
          onEdit={nameSheet.open}
        />
        <SettingRow
          icon="earth"
          title={t('common.timeZone.label')}
          value={formatTimeZone(home.timeZone, now)}
          canEdit={home.canManage}
          onEdit={timeZoneSheet.open}
        />
      </ListGroup>
      <FieldMessage hint={t(home.canManage ? 'homeSettings.timeZoneHint' : 'homeSettings.readOnly')} />
      <NameSheet
        {...nameSheet.props}
        title={t('homeSettings.rename')}
        label={t('home.create.nameLabel')}
        limits={limits.UpdateHomeBody.name}
        initialName={home.name}
        onSave={(name) => updateName.mutateAsync({ name })}
      />
      <TimeZoneSheet {...timeZoneSheet.props} value={home.timeZone} onSelect={handleTimeZoneSelect} />
    </Stack>
  );
}
