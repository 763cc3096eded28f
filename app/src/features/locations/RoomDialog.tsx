import { roomInput, type Room } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { FormDialog } from '../../ui/form/FormDialog';
import { IntegerField } from '../../ui/form/ParsedField';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { useLocationsMessages } from './messages';

interface RoomDialogProps {
  locationId: string;
  room?: Room;
  onClose: () => void;
}

export function RoomDialog({ locationId, room, onClose }: RoomDialogProps): ReactElement {
  const t = useLocationsMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: roomInput,
    defaultValues: room,
    onSubmit: async (values) => {
      await (room
        ? write('updateRoom', { roomId: room.id, ...values })
        : write('createRoom', { locationId, ...values }));
      onClose();
    },
  });
  return (
    <FormDialog title={t(room ? 'editRoom' : 'addRoom')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={common('name')} />
      <IntegerField form={form} name="capacity" label={common('capacity')} />
    </FormDialog>
  );
}
