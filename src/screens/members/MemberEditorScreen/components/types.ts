import type { Home } from '@/api/types';
import type { Member } from '@/domain/access';

export interface MemberActionProps {
  home: Home;
  member: Member;
  onDone: (successMessage: string) => void;
}
