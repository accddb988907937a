import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { IconTile, ListGroup, ListRow, Notice, Sheet } from '@/components/ui';
import { METHOD_ICONS } from '@/domain/eventText';
import { METHOD_KINDS, type MethodKind, type MethodLimits } from '@/domain/unlockMethods';
import type { SheetControlProps } from '@/hooks/useSheet';

interface KindSheetProps extends SheetControlProps {
  lock: Device;
  limits: MethodLimits;
}

export function KindSheet({ lock, limits, ...sheetProps }: KindSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = limits.usedCount >= limits.capacity && limits.kinds.length > 0;

  function handleSelect(kind: MethodKind): void {
    sheetProps.onClose();
    navigation.navigate('AddMethod', { deviceId: lock.id, kind });
  }

  return (
    <Sheet {...sheetProps} title={t('methods.add')}>
      {!lock.online && (
        <Notice tone="amber" icon="cloud-offline-outline" message={t('methods.kinds.offline')} />
      )}
      {isFull && <Notice tone="amber" message={t('methods.kinds.full', { capacity: limits.capacity })} />}
      <ListGroup>
        {METHOD_KINDS.map((kind) => {
          const isSupported = limits.kinds.includes(kind);
          return (
            <ListRow
              key={kind}
              leading={<IconTile icon={METHOD_ICONS[kind]} />}
              title={t(`events.methods.${kind}`)}
              subtitle={t(`methods.kinds.${isSupported ? kind : 'unsupported'}`)}
              disabled={!isSupported || isFull || !lock.online}
              onPress={() => handleSelect(kind)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
