import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { EmptyState, Section, Stack } from '@/components/ui';
import { groupDevicesByRoom } from '@/domain/roomSections';
import { useDevices } from '@/hooks/useDevices';
import { useRooms } from '@/hooks/useHomes';

import { LockCard } from './LockCard';
import { SummaryCard } from './SummaryCard';
import { SwitchCard } from './SwitchCard';

export function HomeContent({ home }: { home: Home }) {
  const { t } = useTranslation();
  const devices = useDevices(home.id);
  const rooms = useRooms(home.id);

  if (devices.length === 0) {
    return (
      <EmptyState
        illustration={<PorchIllustration />}
        title={t('home.empty.title')}
        message={t(home.canManage ? 'home.empty.managerMessage' : 'home.empty.memberMessage')}
      />
    );
  }

  const sections = groupDevicesByRoom(rooms, devices).filter((section) => section.devices.length > 0);
  return (
    <>
      <SummaryCard devices={devices} />
      {sections.map((section) => (
        <Section
          key={section.roomId}
          title={section.title}
          detail={t('home.deviceCount', { count: section.devices.length })}
        >
          <Stack role="group" aria-label={section.title} style={{ gap: 10 }}>
            {section.devices.map((device) =>
              device.type === 'lock' ? (
                <LockCard key={device.id} lock={device} />
              ) : (
                <SwitchCard key={device.id} device={device} />
              ),
            )}
          </Stack>
        </Section>
      ))}
    </>
  );
}
