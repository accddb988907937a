import { IconButton as PaperIconButton } from 'react-native-paper';

import { MIN_TARGET_SIZE, radii, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'accent' | 'filled' | 'outlined';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', disabled }: IconButtonProps) {
  const { colors } = useTheme();
  const variants = {
    plain: { iconColor: colors.text },
    accent: { iconColor: colors.accent },
    filled: { iconColor: colors.onAccent, containerColor: colors.accent, mode: 'contained' },
    outlined: { iconColor: colors.text, containerColor: colors.surface, mode: 'outlined' },
  } as const;

  return (
    <PaperIconButton
      {...variants[variant]}
      icon={({ color }) => <Icon name={icon} size={24} color={color} />}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{
        width: MIN_TARGET_SIZE,
        height: MIN_TARGET_SIZE,
        margin: 0,
        borderRadius: radii.pill,
      }}
    />
  );
}
