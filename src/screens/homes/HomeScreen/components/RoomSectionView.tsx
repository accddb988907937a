import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GuideHint } from '@/components/guides/GuideHint';
import { Section, Stack, TextButton } from '@/components/ui';
import type { RoomSection } from '@/domain/roomSections';

import { LockCard } from './LockCard';
import { SwitchCard } from './SwitchCard';

interface RoomSectionViewProps {
  section: RoomSection;
  canManage: boolean;
  /** Only the first section shows a hint, because a later one may be outside the viewport. */
  isFirst: boolean;
}

export function RoomSectionView({
  section: { roomId, title, devices },
  canManage,
  isFirst,
}: RoomSectionViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAssign = canManage && roomId === null;

  return (
    <Section
      title={title}
      detail={canAssign ? undefined : t('home.deviceCount', { count: devices.length })}
      action={
        canAssign && <TextButton label={t('home.chooseRooms')} onPress={() => navigation.navigate('Rooms')} />
      }
    >
      {canAssign && isFirst && <GuideHint guide="room" message={t('guides.assignRoom')} hasPointer />}
      <Stack role="group" aria-label={title} style={{ gap: 10 }}>
        {devices.map((device) =>
          device.type === 'lock' ? (
            <LockCard key={device.id} lock={device} />
          ) : (
            <SwitchCard key={device.id} device={device} />
          ),
        )}
      </Stack>
    </Section>
  );
}
