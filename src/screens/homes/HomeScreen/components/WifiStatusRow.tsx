import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { WifiIcon } from '@/components/devices/StatusIcons';
import { Row } from '@/components/ui';

/** Keeps the Wi-Fi icon beside `children`, a card's last status, so that it never wraps alone. */
export function WifiStatusRow({ device, children }: { device: Device; children: ReactNode }) {
  return (
    <Row style={styles.row}>
      {children}
      <WifiIcon device={device} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: '100%', columnGap: 10 } });
