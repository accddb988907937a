import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { QueryView } from '@/components/QueryView';
import { Card, IconTile, ListGroup, Notice, Row, Section, Stack, Text } from '@/components/ui';
import { useSwitchTimers } from '@/hooks/useTimers';

import { TimerListSkeleton } from './TimerListSkeleton';
import { TimerRow } from './TimerRow';

export function TimerSection({ device }: { device: Device }) {
  const { t } = useTranslation();
  const query = useSwitchTimers(device);
  const timerCount = query.data?.timers.length ?? 0;
  const countText = t('timers.count', { timerCount, maxTimerCount: query.data?.maxTimerCount });

  return (
    <Section title={t('timers.title')} detail={timerCount > 0 ? countText : undefined}>
      <QueryView query={query} skeleton={<TimerListSkeleton />} inline>
        {({ timers }) =>
          timers.length > 0 ? (
            <ListGroup>
              {timers.map((timer) => (
                <TimerRow key={timer.id} device={device} timer={timer} />
              ))}
            </ListGroup>
          ) : (
            <Card>
              <Row gap="lg">
                <IconTile icon="alarm" size={56} />
                <Stack fill gap="xxs">
                  <Text variant="bodyStrong">{t('timers.empty.title')}</Text>
                  <Text variant="secondary">{t('timers.empty.message')}</Text>
                </Stack>
              </Row>
            </Card>
          )
        }
      </QueryView>
      {!device.canManage && <Notice message={t('timers.readOnly')} />}
    </Section>
  );
}
