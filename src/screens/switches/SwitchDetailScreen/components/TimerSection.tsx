import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { QueryView } from '@/components/QueryView';
import { Card, Intro, ListGroup, Notice, Section } from '@/components/ui';
import { useSwitchTimers } from '@/hooks/useTimers';
import { spacing } from '@/theme';

import { TimerRow } from './TimerRow';

export function TimerSection({ device }: { device: Device }) {
  const { t } = useTranslation();
  const query = useSwitchTimers(device);
  const timerCount = query.data?.timers.length ?? 0;
  const countText = t('timers.count', { timerCount, maxTimerCount: query.data?.maxTimerCount });

  return (
    <Section title={t('timers.title')} detail={timerCount > 0 ? countText : undefined}>
      {!device.online && timerCount > 0 && (
        <Notice tone="amber" icon="cloud-offline-outline" message={t('timers.switchOffline')} />
      )}
      <QueryView query={query} inline>
        {({ timers }) =>
          timers.length > 0 ? (
            <ListGroup>
              {timers.map((timer) => (
                <TimerRow key={timer.id} device={device} timer={timer} />
              ))}
            </ListGroup>
          ) : (
            <Card style={{ padding: spacing.xl }}>
              <Intro
                compact
                icon="alarm"
                title={t('timers.empty.title')}
                message={t('timers.empty.message')}
              />
            </Card>
          )
        }
      </QueryView>
      {!device.canManage && <Notice message={t('timers.readOnly')} />}
    </Section>
  );
}
