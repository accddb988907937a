import { useTranslation } from 'react-i18next';

import { ListGroup, OptionRow, Stack } from '@/components/ui';
import type { AssignableRole, Member } from '@/domain/access';

const OPTIONS = [
  { role: 'member', icon: 'person', tone: 'accent' },
  { role: 'admin', icon: 'shield-checkmark', tone: 'green' },
] as const;

interface RolePickerProps {
  value: Member['role'];
  onChange: (role: AssignableRole) => void;
  disabled?: boolean;
}

export function RolePicker({ value, onChange, disabled }: RolePickerProps) {
  const { t } = useTranslation();
  return (
    <Stack role="radiogroup" aria-label={t('members.editor.role')}>
      <ListGroup>
        {OPTIONS.map(({ role, icon, tone }) => (
          <OptionRow
            key={role}
            icon={icon}
            iconTone={tone}
            title={t(`common.roles.${role}`)}
            subtitle={t(`members.roleDescriptions.${role}`)}
            selected={role === value}
            disabled={disabled}
            onPress={() => onChange(role)}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}
