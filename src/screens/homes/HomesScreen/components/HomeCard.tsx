import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { Badge, IconTile, ListGroup, ListRow, Button } from '@/components/ui';
import { formatDeviceCounts } from '@/domain/homeSummary';
import { joinDetails } from '@/domain/text';
import { useDevices } from '@/hooks/useDevices';
import { selectHome } from '@/stores/preferencesStore';

interface HomeCardProps {
  home: Home;
  isCurrent: boolean;
  onPress: () => void;
}

export function HomeCard({ home, isCurrent, onPress }: HomeCardProps) {
  const { t } = useTranslation();
  const devices = useDevices(home.id);

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="home" tone={isCurrent ? 'accent' : 'neutral'} size={56} />}
        title={home.name}
        badge={isCurrent && <Badge tone="accent" label={t('homeSettings.list.current')} />}
        subtitle={joinDetails(
          t(`common.roles.${home.role}`),
          formatDeviceCounts(devices) || t('rooms.noDevices'),
        )}
        onPress={onPress}
      />
      {!isCurrent && (
        <Button
          variant="text"
          icon="swap-horizontal"
          label={t('homeSettings.list.switchTo')}
          onPress={() => selectHome(home.id)}
        />
      )}
    </ListGroup>
  );
}
