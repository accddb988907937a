import { useTranslation } from 'react-i18next';

import { Chip, FieldMessage, ListGroup, Row, Stack, ValueRow } from '@/components/ui';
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
import { spacing } from '@/theme';

import { TimeZoneHint } from './TimeZoneHint';
import { WindowEdgeSheet } from './WindowEdgeSheet';

const EDGES: WindowEdge[] = ['accessStart', 'accessEnd'];
const PRESET_DAY_COUNTS = [1, 7, 30];

interface AccessWindowFieldsProps {
  value: AccessWindow;
  timeZone: string;
  onChange: (changes: Partial<AccessWindow>) => void;
}

export function AccessWindowFields({ value, timeZone, onChange }: AccessWindowFieldsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const edgeSheet = useItemSheet<WindowEdge>();

  function formatEdge(edge: WindowEdge): string {
    const instant = value[edge];
    if (!instant) return t(`members.window.${edge}.unset`);
    return t('common.time.dateAndTime', {
      date: formatRelativeDate(getDateKey(instant, timeZone), getDateKey(now, timeZone)),
      time: formatInstant(instant, timeZone, 'time'),
    });
  }

  return (
    <Stack gap="sm">
      <Row wrap style={{ columnGap: spacing.xs }}>
        <Chip
          label={t('members.window.unlimited')}
          selected={!value.accessStart && !value.accessEnd}
          disabled={!isOnline}
          onPress={() => onChange({ accessStart: null, accessEnd: null })}
        />
        {PRESET_DAY_COUNTS.map((count) => {
          const accessEnd = computeWindowEnd(value, count, timeZone, now);
          return (
            <Chip
              key={count}
              label={t('members.window.dayCount', { count })}
              selected={accessEnd === value.accessEnd}
              disabled={!isOnline}
              onPress={() => onChange({ accessEnd })}
            />
          );
        })}
      </Row>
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
        error={isValidWindow(value) ? undefined : t('members.window.invalid')}
        hint={t(getWindowStatus(value, now) === 'ended' ? 'members.window.endedHint' : 'members.window.hint')}
      />
      <TimeZoneHint timeZone={timeZone} />
      {edgeSheet.item && (
        <WindowEdgeSheet
          {...edgeSheet.props}
          edge={edgeSheet.item}
          value={value}
          timeZone={timeZone}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}
