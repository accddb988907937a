import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { useLiveRegion } from '@/hooks/useLiveRegion';

/** Mounted while the list is scrolled down. It appears when the newest entry changes during that time. */
export function NewEventsPill({ newestEntryId, onPress }: { newestEntryId?: string; onPress: () => void }) {
  const { t } = useTranslation();
  const [initialEntryId] = useState(newestEntryId);
  const hasNewEvents = newestEntryId !== initialEntryId;
  const liveRegionProps = useLiveRegion(hasNewEvents ? t('log.newEvents') : undefined);
  if (!hasNewEvents) return null;

  return (
    <View {...liveRegionProps} style={styles.pill}>
      <Chip selected icon="arrow-up" label={t('log.newEvents')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ pill: { position: 'absolute', top: 44, alignSelf: 'center' } });
