import { useTheme } from '@/theme';

import { Icon } from './Icon';

/** Ends a row or a card that opens something. */
export function Chevron() {
  const { colors } = useTheme();
  return <Icon name="chevron-forward" size={18} color={colors.controlOutline} />;
}
