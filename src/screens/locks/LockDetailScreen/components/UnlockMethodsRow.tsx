import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Badge, ListRow } from '@/components/ui';
import { getMethodState, isRevocationPending } from '@/domain/unlockMethods';
import { useUnlockMethods } from '@/hooks/useUnlockMethods';

export function UnlockMethodsRow({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const states = useUnlockMethods(lock).data?.items.map(getMethodState);
  const warningState = states?.find(isRevocationPending);

  return (
    <ListRow
      icon="finger-print"
      title={t('methods.title')}
      badge={warningState && <Badge tone="amber" label={t(`methods.states.${warningState}`)} />}
      value={states?.filter((state) => state === 'active').length.toString()}
      onPress={() => navigation.navigate('UnlockMethods', { deviceId: lock.id })}
    />
  );
}
