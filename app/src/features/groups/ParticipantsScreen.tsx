import type { Participant } from '@attendance/contract';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { joinDetails } from '../../i18n/useFormatters';
import { useScreenParams } from '../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Stack } from '../../ui/layout/Stack';
import { VirtualList } from '../../ui/list/VirtualList';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { getVisibleData, QueryEmptyState } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { GuardianContacts } from '../families/guardians/GuardianContacts';
import { useGroupsMessages } from './messages';
import { ParticipantRow } from './ParticipantRow';

function ParticipantContacts({ participant }: { participant: Participant }): ReactElement {
  return (
    <Stack style={styles.contacts}>
      {participant.safetyNote ? (
        <Notice tone="warning" icon={HeartPulse} title={participant.safetyNote} />
      ) : null}
      {participant.guardians.map((guardian) => (
        <GuardianContacts key={guardian.id} guardian={guardian}>
          <Text variant="secondary">{guardian.name}</Text>
        </GuardianContacts>
      ))}
    </Stack>
  );
}

export function ParticipantsScreen(): ReactElement {
  const t = useGroupsMessages();
  const { groupId } = useScreenParams<'Participants'>();
  const today = useSchoolTime().date;
  const query = useApiQuery('getParticipants', { groupId }, { isPersisted: true });
  const data = getVisibleData(query);
  return (
    <Screen
      title={t('participants')}
      subtitle={data && joinDetails(data.groupName, t('childCount', { count: data.participants.length }))}
      scrolls={false}
    >
      <VirtualList
        items={data?.participants ?? []}
        getKey={(participant) => participant.childId}
        renderRow={(participant) => (
          <>
            <ParticipantRow participant={participant} today={today} />
            <ParticipantContacts participant={participant} />
          </>
        )}
        emptyContent={<QueryEmptyState query={query} icon={Users} title={t('noParticipants')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  contacts: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
