import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button, IconButton } from '../../ui/Button';
import { List } from '../../ui/list/List';
import { useNotificationsMessages } from './messages';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';
import { useUnreadNotifications } from './useUnreadNotifications';

const MAX_ROW_COUNT = 2;

/** The unread changes to upcoming classes. It renders nothing when there are none. */
export function UnreadChanges(): ReactElement | null {
  const t = useNotificationsMessages();
  const write = useApiWrite();
  const openNotification = useOpenNotification();
  const { classChanges } = useUnreadNotifications();
  const { openScreen } = useScreenNavigation();
  const hiddenCount = classChanges.length - MAX_ROW_COUNT;
  if (classChanges.length === 0) {
    return null;
  }
  return (
    <List>
      {classChanges.slice(0, MAX_ROW_COUNT).map((item) => (
        <NotificationRow
          key={item.id}
          content={item}
          bodyLineCount={2}
          isCompact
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
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('moreNotifications', { count: hiddenCount })}
          onPress={() => openScreen('Inbox')}
        />
      )}
    </List>
  );
}
