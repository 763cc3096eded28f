import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useLanguage } from '../../i18n/defineMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { PagedList } from '../../ui/list/VirtualList';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { useNotificationsMessages } from './messages';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';
import { usePermissionAction } from './usePermissionAction';
import { useUnreadNotifications } from './useUnreadNotifications';

export function InboxScreen(): ReactElement {
  const t = useNotificationsMessages();
  const { formatDateTime } = useFormatters();
  const write = useApiWrite();
  const query = useApiPagedQuery('listNotifications', { language: useLanguage() });
  const unread = useUnreadNotifications();
  const openNotification = useOpenNotification();
  const permissionAction = usePermissionAction();
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={
        unread.count > 0 && (
          <Button
            variant="plain"
            label={t('markAllSeen')}
            onPress={() => write('markNotificationsSeen', {})}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={(item) => item.id}
        empty={{ icon: Bell, title: t('emptyTitle'), message: t('emptyMessage') }}
        header={
          permissionAction && (
            <Notice
              icon={BellRing}
              title={t('permissionTitle')}
              message={t('permissionMessage')}
              action={permissionAction}
            />
          )
        }
        renderRow={(item) => (
          <NotificationRow
            content={item}
            bodyLineCount={item.event === 'post_published' ? 2 : undefined}
            onPress={() => openNotification(item)}
          >
            {!item.isSeen && <Badge tone="accent" label={t('unread')} />}
            <Text variant="caption" color="muted">
              {formatDateTime(item)}
            </Text>
          </NotificationRow>
        )}
      />
    </Screen>
  );
}
