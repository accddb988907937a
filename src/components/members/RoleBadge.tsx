import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Member } from '@/domain/access';

const ROLE_TONES = { owner: 'accent', admin: 'green', member: 'neutral' } as const;

export function RoleBadge({ role }: Pick<Member, 'role'>) {
  const { t } = useTranslation();
  return <Badge label={t(`common.roles.${role}`)} tone={ROLE_TONES[role]} />;
}
