import { useTheme } from '@/theme';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const INDICATORS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps extends Omit<ListRowProps, 'role' | 'trailing' | 'hasChevron'> {
  selected: boolean;
  role?: keyof typeof INDICATORS;
}

export function OptionRow({ selected, role = 'radio', ...props }: OptionRowProps) {
  const { colors } = useTheme();
  const icon = INDICATORS[role][selected ? 'selected' : 'unselected'];

  return (
    <ListRow
      {...props}
      role={role}
      aria-checked={selected}
      hasChevron={false}
      trailing={<Icon name={icon} size={24} color={selected ? colors.accent : colors.controlOutline} />}
    />
  );
}
