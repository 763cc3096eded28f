import { DAY_MS, type DeviceSession } from '@attendance/contract';
import Check from 'lucide-react-native/icons/check';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { useAccountMessages } from './messages';

function DeviceRow({ session }: { session: DeviceSession }): ReactElement {
  const t = useAccountMessages();
  const write = useApiWrite();
  const { instant } = useSchoolTime();
  const name = session.deviceName || t('unknownDevice');
  if (session.isCurrent) {
    return (
      <ListRow icon={MonitorSmartphone} title={name}>
        <Badge tone="positive" icon={Check} label={t('currentDevice')} />
      </ListRow>
    );
  }

  const idleDayCount = Math.floor((Date.parse(instant) - Date.parse(session.lastUsedAt)) / DAY_MS);
  return (
    <ListRow
      icon={MonitorSmartphone}
      title={name}
      subtitle={idleDayCount < 1 ? t('usedRecently') : t('usedDaysAgo', { count: idleDayCount })}
      actions={
        <Button
          variant="plain"
          label={t('signOutDevice')}
          accessibilityLabel={`${t('signOutDevice')}: ${name}`}
          onPress={() => write('revokeSession', { sessionId: session.id })}
        />
      }
    />
  );
}

export function DevicesScreen(): ReactElement {
  const t = useAccountMessages();
  const query = useApiQuery('listSessions', {});
  return (
    <Screen title={t('devices')}>
      <QueryView query={query}>
        {(sessions) => (
          <List>
            {sessions.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </List>
        )}
      </QueryView>
      <Text variant="secondary" color="muted">
        {t('devicesHint')}
      </Text>
    </Screen>
  );
}
