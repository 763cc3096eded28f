import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { IconButton } from '../../ui/Button';
import { List } from '../../ui/list/List';
import { useNotificationsMessages } from './messages';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';
import { useUnreadNotifications } from './useUnreadNotifications';

/** The unread changes to upcoming classes. It renders nothing when there are none. */
export function UnreadChanges(): ReactElement | null {
  const t = useNotificationsMessages();
  const write = useApiWrite();
  const openNotification = useOpenNotification();
  const { classChanges } = useUnreadNotifications();
  if (classChanges.length === 0) {
    return null;
  }
  return (
    <List>
      {classChanges.map((item) => (
        <NotificationRow
          key={item.id}
          content={item}
          bodyLineCount={4}
          onPress={() => openNotification(item)}
          actions={
            <IconButton
              icon={Check}
              label={t('markSeen', { title: item.title })}
              onPress={() => write('markNotificationSeen', { notificationId: item.id })}
            />
          }
        />
      ))}
    </List>
  );
}
