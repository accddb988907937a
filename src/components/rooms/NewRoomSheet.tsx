import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '@/api/limits.json';
import { Button, FormTextField, Sheet } from '@/components/ui';
import { createNameSchema } from '@/domain/validation';
import { useCreateRoom } from '@/hooks/useRoomMutations';
import { useServerForm } from '@/hooks/useServerForm';
import type { SheetControlProps } from '@/hooks/useSheet';

import { type NewRoomProps, RoomSuggestions } from './RoomSuggestions';

const schema = z.object({ name: createNameSchema(limits.CreateRoomBody.name) });

export function NewRoomSheet({ homeId, onCreate, ...sheetProps }: NewRoomProps & SheetControlProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('rooms.newRoom')}>
      <NewRoomForm homeId={homeId} onCreate={onCreate} />
    </Sheet>
  );
}

function NewRoomForm({ homeId, onCreate }: NewRoomProps) {
  const { t } = useTranslation();
  const createRoom = useCreateRoom(homeId, 'fields');
  const form = useServerForm({
    schema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => createRoom.mutateAsync(name).then(({ id }) => onCreate(id)),
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('rooms.nameLabel')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <RoomSuggestions homeId={homeId} title={t('rooms.suggestionsTitle')} onCreate={onCreate} />
      <Button label={t('common.save')} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
