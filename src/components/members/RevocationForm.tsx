import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineLocksNotice } from '@/components/devices/OfflineLocksNotice';
import { QueryView } from '@/components/QueryView';
import {
  Button,
  ButtonRow,
  ListGroup,
  ListSkeleton,
  OptionRow,
  SheetDismissGuard,
  Stack,
  Text,
} from '@/components/ui';
import type { Member } from '@/domain/access';
import { METHOD_ICONS } from '@/domain/eventText';
import { toggleValue } from '@/domain/selection';
import { joinDetails } from '@/domain/text';
import { useMemberMethods, useRevokeMembership } from '@/hooks/useMembers';
import { useIsOnline } from '@/stores/connectionStore';

import { DeletedMethodList } from './DeletedMethodList';

interface RevocationFormProps {
  member: Member;
  variant: 'revoke' | 'leave';
  onCancel: () => void;
  onRevoked: () => void;
}

/** The body of the sheets that end a membership: the methods that go with it, and the buttons. */
export function RevocationForm({ member, variant, onCancel, onRevoked }: RevocationFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const methodsQuery = useMemberMethods(member);
  const revokeMembership = useRevokeMembership(member, onRevoked);
  // Stores the exceptions, so that a password created while the sheet is open is selected too.
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const { heldMethods = [], createdPasswords = [] } = methodsQuery.data ?? {};
  const selectedPasswords = createdPasswords.filter(
    ({ id, canDelete }) => canDelete && !keptIds.includes(id),
  );

  return (
    <>
      <QueryView inline query={methodsQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {() => <DeletedMethodList methods={heldMethods} />}
      </QueryView>
      {createdPasswords.length > 0 && (
        <Stack gap="sm">
          <Stack>
            <Text variant="labelStrong">{t('members.methods.created')}</Text>
            <Text variant="secondary">
              {t(`members.${variant}.passwordHint`, { name: member.displayName })}
            </Text>
          </Stack>
          <ListGroup>
            {createdPasswords.map((password) => (
              <OptionRow
                key={password.id}
                role="checkbox"
                icon={METHOD_ICONS.password}
                iconTone={selectedPasswords.includes(password) ? 'red' : 'neutral'}
                title={password.label}
                subtitle={joinDetails(
                  password.holderName,
                  password.deviceName,
                  !password.canDelete && t('members.methods.protected'),
                )}
                selected={selectedPasswords.includes(password)}
                disabled={!password.canDelete}
                onPress={() => setKeptIds(toggleValue(keptIds, password.id))}
              />
            ))}
          </ListGroup>
        </Stack>
      )}
      <OfflineLocksNotice
        homeId={member.homeId}
        lockIds={[...heldMethods, ...selectedPasswords].map(({ deviceId }) => deviceId)}
        change="methodDeletion"
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={revokeMembership.isPending}
          onPress={onCancel}
        />
        <Button
          variant="danger"
          label={t(`members.${variant}.confirm`)}
          loading={revokeMembership.isPending}
          disabled={!isOnline || !methodsQuery.data}
          onPress={() => revokeMembership.mutate(selectedPasswords.map(({ id }) => id))}
        />
      </ButtonRow>
      <SheetDismissGuard isActive={revokeMembership.isPending} />
    </>
  );
}
