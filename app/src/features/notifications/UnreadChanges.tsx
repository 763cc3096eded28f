import type { InboxItem } from '@attendance/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApiWrite } from '../../api/useApiWrite';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { Text } from '../../ui/Text';
import { size, spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { useNotificationsMessages } from './messages';
import { EVENT_TILES } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';
import { useUnreadNotifications } from './useUnreadNotifications';

// Includes the link to the inbox. A third row would push the next class off a small phone's screen.
const MAX_ROW_COUNT = 2;

function ChangeRow({ item }: { item: InboxItem }): ReactElement {
  const t = useNotificationsMessages();
  const write = useApiWrite();
  const openNotification = useOpenNotification();
  const { icon, tone } = EVENT_TILES[item.event];
  return (
    <Row gap="none">
      <Touchable style={styles.change} onPress={() => openNotification(item)}>
        <Icon source={icon} color={tone} />
        <Text variant="secondary" isStrong numberOfLines={3}>
          {item.title}
        </Text>
      </Touchable>
      <IconButton
        icon={X}
        color="muted"
        label={t('markSeen', { title: item.title })}
        onPress={() => write('markNotificationSeen', { notificationId: item.id })}
      />
    </Row>
  );
}

/** The unread changes to upcoming classes. It renders nothing when there are none. */
export function UnreadChanges(): ReactElement | null {
  const t = useNotificationsMessages();
  const { classChanges } = useUnreadNotifications();
  const { openScreen } = useScreenNavigation();
  const shownChanges =
    classChanges.length > MAX_ROW_COUNT ? classChanges.slice(0, MAX_ROW_COUNT - 1) : classChanges;
  const hiddenCount = classChanges.length - shownChanges.length;
  if (classChanges.length === 0) {
    return null;
  }
  return (
    <List>
      {shownChanges.map((item) => (
        <ChangeRow key={item.id} item={item} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('moreChanges', { count: hiddenCount })}
          onPress={() => openScreen('Inbox')}
        />
      )}
    </List>
  );
}

const styles = StyleSheet.create({
  change: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.row,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
});
