import type { Room, SchoolLocation } from '@attendance/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { ActionMenu } from '../../ui/overlay/ActionMenu';
import { useDeletionConfirmation } from '../../ui/overlay/useDeletionConfirmation';
import { LocationDialog } from './LocationDialog';
import { useLocationsMessages } from './messages';
import { RoomDialog } from './RoomDialog';

interface EditMenuProps {
  name: string;
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
}

function EditMenu({ name, onEdit, onDelete }: EditMenuProps): ReactElement {
  const t = useLocationsMessages();
  const common = useCommonMessages();
  const requestDeletionConfirmation = useDeletionConfirmation();

  async function confirmDeletion(): Promise<void> {
    if (await requestDeletionConfirmation(common('deleteTitle', { name }), t('deleteMessage'))) {
      await onDelete();
    }
  }

  return (
    <ActionMenu
      title={name}
      actions={[
        { label: common('edit'), icon: Pencil, onPress: onEdit },
        { label: common('delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}

export function LocationSection({ location }: { location: SchoolLocation }): ReactElement {
  const t = useLocationsMessages();
  const write = useApiWrite();
  const [dialog, setDialog] = useState<{ type: 'location' } | { type: 'room'; room?: Room } | null>(null);
  return (
    <Section
      title={location.name}
      description={location.address}
      action={
        <EditMenu
          name={location.name}
          onEdit={() => setDialog({ type: 'location' })}
          onDelete={() => write('archiveLocation', { locationId: location.id })}
        />
      }
    >
      <List>
        {location.rooms.map((room) => (
          <ListRow
            key={room.id}
            title={room.name}
            subtitle={t('roomCapacity', { count: room.capacity })}
            actions={
              <EditMenu
                name={room.name}
                onEdit={() => setDialog({ type: 'room', room })}
                onDelete={() => write('archiveRoom', { roomId: room.id })}
              />
            }
          />
        ))}
        <ListRow icon={Plus} title={t('addRoom')} onPress={() => setDialog({ type: 'room' })} />
      </List>
      {dialog?.type === 'location' && <LocationDialog location={location} onClose={() => setDialog(null)} />}
      {dialog?.type === 'room' && (
        <RoomDialog locationId={location.id} room={dialog.room} onClose={() => setDialog(null)} />
      )}
    </Section>
  );
}
