import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useAudience } from '../../session/useSession';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, size, spacing } from '../../ui/theme/tokens';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { useNotificationsMessages } from './messages';
import { useUnreadNotifications } from './useUnreadNotifications';

const MAX_DISPLAYED_COUNT = 99;

function UnreadBell(): ReactElement {
  const t = useNotificationsMessages();
  const styles = useStyles();
  const { openScreen } = useScreenNavigation();
  const unreadCount = useUnreadNotifications().count;
  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('unreadLabel', { unreadCount }) : t('title')}
      onPress={() => openScreen('Inbox')}
      style={styles.button}
    >
      <Icon source={Bell} color="text" size={22} />
      {unreadCount > 0 && (
        <View style={styles.counter}>
          <Text variant="tab" color="onFill" align="center">
            {Math.min(unreadCount, MAX_DISPLAYED_COUNT)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** No event is addressed to admins, so their header has no inbox. */
export function InboxButton(): ReactElement | null {
  return useAudience() === 'admin' ? null : <UnreadBell />;
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  counter: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.negative,
  },
}));
