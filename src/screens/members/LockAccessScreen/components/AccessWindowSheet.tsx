import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessWindowFields } from '@/components/members/AccessWindowFields';
import { Button, ButtonRow, Sheet, SheetDismissGuard } from '@/components/ui';
import type { Member } from '@/domain/access';
import { type AccessWindow, isValidWindow } from '@/domain/accessWindow';
import { useUpdateMember } from '@/hooks/useMembers';
import type { SheetControlProps } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

interface AccessWindowFormProps {
  member: Member;
  timeZone: string;
  onClose: () => void;
}

export function AccessWindowSheet({ visible, ...props }: SheetControlProps & AccessWindowFormProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      title={t('members.access.windowTitle', { name: props.member.displayName })}
      message={t('members.access.windowMessage')}
    >
      <AccessWindowForm {...props} />
    </Sheet>
  );
}

function AccessWindowForm({ member, timeZone, onClose }: AccessWindowFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateMember = useUpdateMember(member);
  const [changes, setChanges] = useState<Partial<AccessWindow>>({});
  const editedMember = { ...member, ...changes };

  return (
    <>
      <AccessWindowFields
        member={editedMember}
        timeZone={timeZone}
        onChange={(edges) => setChanges({ ...changes, ...edges })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={updateMember.isPending}
          onPress={onClose}
        />
        <Button
          label={t('common.save')}
          loading={updateMember.isPending}
          disabled={!isOnline || !isValidWindow(editedMember)}
          onPress={() => updateMember.mutate(changes, { onSuccess: onClose })}
        />
      </ButtonRow>
      <SheetDismissGuard isActive={Object.keys(changes).length > 0} />
    </>
  );
}
