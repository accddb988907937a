import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineLocksNotice } from '@/components/devices/OfflineLocksNotice';
import { TimeZoneHint } from '@/components/TimeZoneHint';
import { Chip, ChipGroup, FieldMessage, ListGroup, Stack, ValueRow } from '@/components/ui';
import type { Member } from '@/domain/access';
import {
  type AccessWindow,
  computeWindowEnd,
  getWindowStatus,
  isValidWindow,
  type WindowEdge,
} from '@/domain/accessWindow';
import { formatInstant, formatRelativeDate, getDateKey } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useItemSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { WindowEdgeSheet } from './WindowEdgeSheet';

const EDGES: WindowEdge[] = ['accessStart', 'accessEnd'];
const PRESET_DAY_COUNTS = [1, 7, 30];

interface AccessWindowFieldsProps {
  member: Member;
  timeZone: string;
  onChange: (changes: Partial<AccessWindow>) => void;
}

export function AccessWindowFields({ member, timeZone, onChange }: AccessWindowFieldsProps) {
  const { t } = useTranslation();
  const now = useNow();
  // Fixed at mount, so that a chosen preset stays selected when the minute changes.
  const [presetBaseTime] = useState(now);
  const isOnline = useIsOnline();
  const edgeSheet = useItemSheet<WindowEdge>();

  function formatEdge(edge: WindowEdge): string {
    const instant = member[edge];
    if (!instant) return t(`members.window.${edge}.unset`);
    return t('common.time.dateAndTime', {
      date: formatRelativeDate(getDateKey(instant, timeZone), getDateKey(now, timeZone)),
      time: formatInstant(instant, timeZone, 'time'),
    });
  }

  return (
    <Stack gap="sm">
      <ChipGroup>
        <Chip
          role="radio"
          label={t('members.window.always')}
          selected={!member.accessStart && !member.accessEnd}
          disabled={!isOnline}
          onPress={() => onChange({ accessStart: null, accessEnd: null })}
        />
        {PRESET_DAY_COUNTS.map((count) => {
          const accessEnd = computeWindowEnd(member, count, timeZone, presetBaseTime);
          return (
            <Chip
              role="radio"
              key={count}
              label={t('members.window.dayCount', { count })}
              selected={accessEnd === member.accessEnd}
              disabled={!isOnline}
              onPress={() => onChange({ accessEnd })}
            />
          );
        })}
      </ChipGroup>
      <ListGroup>
        {EDGES.map((edge) => (
          <ValueRow
            key={edge}
            label={t(`members.window.${edge}.label`)}
            value={formatEdge(edge)}
            disabled={!isOnline}
            onPress={() => edgeSheet.open(edge)}
          />
        ))}
      </ListGroup>
      <FieldMessage
        error={isValidWindow(member) ? undefined : t('members.window.invalid')}
        hint={t(
          getWindowStatus(member, now) === 'ended' ? 'members.window.endedHint' : 'members.window.hint',
        )}
      />
      <TimeZoneHint timeZone={timeZone} />
      <OfflineLocksNotice homeId={member.homeId} lockIds={member.grantedLockIds} change="accessWindow" />
      {edgeSheet.item && (
        <WindowEdgeSheet
          {...edgeSheet.props}
          edge={edgeSheet.item}
          value={member}
          timeZone={timeZone}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}
