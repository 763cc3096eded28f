import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useAudience } from '../../session/useSession';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { QueryView } from '../../ui/state/QueryView';
import { ChildRequestRow } from './ChildRequestRow';
import { EnrolmentRow } from './enrolments/EnrolmentRow';
import { PlaceChildRow } from './enrolments/PlaceChildRow';
import { useEnrolmentMessages } from './messages';

/** A child's groups and open requests, with the actions of a guardian or an admin. */
export function ChildEnrolments({ childId }: { childId: string }): ReactElement {
  const t = useEnrolmentMessages();
  const common = useCommonMessages();
  const isAdmin = useAudience() === 'admin';
  const { openScreen } = useScreenNavigation();
  const query = useApiQuery('getChildEnrolments', { childId }, { isPersisted: !isAdmin });
  return (
    <Section title={common('groups')}>
      <QueryView query={query}>
        {({ enrolments, requests }) => (
          <List>
            {enrolments.map((enrolment) => (
              <EnrolmentRow key={enrolment.id} enrolment={enrolment} />
            ))}
            {requests.map((request) => (
              <ChildRequestRow key={request.id} request={request} isChildNameHidden />
            ))}
            {isAdmin ? (
              <PlaceChildRow childId={childId} excludedGroupIds={enrolments.map(({ groupId }) => groupId)} />
            ) : (
              <ListRow
                icon={Plus}
                title={t('enrolInGroup')}
                onPress={() => openScreen('Enrol', { childId })}
              />
            )}
          </List>
        )}
      </QueryView>
    </Section>
  );
}
