import type { LiveNotification } from '@attendance/contract';
import { focusManager } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useAccount, useMembership } from '../../session/useSession';
import { Badge } from '../../ui/Badge';
import { Button, IconButton } from '../../ui/Button';
import { radius, spacing } from '../../ui/theme/tokens';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useNotificationsMessages } from './messages';
import { NotificationRow } from './NotificationRow';
import { usePermissionAction } from './usePermissionAction';

const DISPLAY_DURATION_MS = 8000;

interface NotificationBannerProps {
  notification: LiveNotification;
  /** The number of notifications that arrived with it. */
  otherCount: number;
  onDismiss: () => void;
}

export function NotificationBanner({
  notification,
  otherCount,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const { id, event, payload, body } = notification;
  const t = useNotificationsMessages();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openScreen } = useScreenNavigation();
  const permissionAction = usePermissionAction();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOtherSchool = useMembership().schoolId !== payload.orgId;
  const schoolName = useAccount().memberships.find(({ schoolId }) => schoolId === payload.orgId)?.schoolName;

  useEffect(() => AccessibilityInfo.announceForAccessibility(payload.title), [payload.title]);
  useEffect(() => {
    const timer = isAppFocused ? setTimeout(onDismiss, DISPLAY_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isAppFocused, onDismiss]);

  function openSubject(): void {
    onDismiss();
    openScreen('NotificationLink', { notificationId: id });
  }

  function openInbox(): void {
    onDismiss();
    openScreen('Inbox');
  }

  return (
    <View style={[styles.position, { top: insets.top + spacing.sm }]}>
      <View role="alert" style={styles.banner}>
        <NotificationRow
          content={{ event, title: payload.title, body }}
          bodyLineCount={2}
          onPress={openSubject}
          actions={<IconButton icon={X} color="muted" label={t('dismiss')} onPress={onDismiss} />}
        >
          {isOtherSchool && schoolName ? <Badge label={schoolName} /> : null}
        </NotificationRow>
        {otherCount > 0 && (
          <Button variant="plain" label={t('moreNotifications', { count: otherCount })} onPress={openInbox} />
        )}
        {otherCount === 0 && permissionAction && <Button variant="plain" {...permissionAction} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 10px 28px -8px ${colors.backdrop}`,
  },
}));
