import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Device } from '@/api/types';
import { Icon } from '@/components/ui';
import { getBatteryTone } from '@/domain/lockStatus';
import { useTheme } from '@/theme';

const MAX_CHARGE_WIDTH = 13;
const MIN_CHARGE_WIDTH = 2;

/** Grey while the device is offline, because the reading may be old. */
export function BatteryIcon({ device: { battery, online } }: { device: Device }) {
  const { tones } = useTheme();
  const color = tones[online ? getBatteryTone(battery) : 'neutral'].icon;
  const chargeWidth = battery === null ? 0 : Math.max(MIN_CHARGE_WIDTH, (MAX_CHARGE_WIDTH * battery) / 100);

  return (
    <View aria-hidden testID="battery-icon">
      <Svg width={22} height={12} viewBox="0 0 22 12">
        <Rect
          x={0.75}
          y={0.75}
          width={17.5}
          height={10.5}
          rx={2.5}
          stroke={color}
          strokeWidth={1.5}
          fill="none"
        />
        <Rect x={3} y={3} width={chargeWidth} height={6} rx={1} fill={color} />
        <Rect x={20} y={4} width={1.75} height={4} rx={0.8} fill={color} />
      </Svg>
    </View>
  );
}

export function WifiIcon({ device }: { device: Device }) {
  return (
    <View testID="wifi-icon">
      <Icon name="wifi" size={16} tone={device.online ? 'green' : 'neutral'} />
    </View>
  );
}
