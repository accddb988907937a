import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { AddDeviceButton } from '@/components/devices/AddDeviceButton';
import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { NewMemberNotice } from '@/components/members/NewMemberNotice';
import { EmptyState } from '@/components/ui';
import { groupDevicesByRoom } from '@/domain/roomSections';
import { useDevices } from '@/hooks/useDevices';
import { useRooms } from '@/hooks/useHomes';

import { RoomSectionView } from './RoomSectionView';
import { SummaryCard } from './SummaryCard';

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
        action={home.canManage && <AddDeviceButton />}
      />
    );
  }

  const sections = groupDevicesByRoom(rooms, devices).filter((section) => section.devices.length > 0);
  return (
    <>
      <SummaryCard devices={devices} />
      <NewMemberNotice homeId={home.id} />
      {sections.map((section, index) => (
        <RoomSectionView
          key={section.roomId}
          section={section}
          canManage={home.canManage}
          isFirst={index === 0}
        />
      ))}
    </>
  );
}
