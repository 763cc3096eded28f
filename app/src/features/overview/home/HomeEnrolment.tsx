import type { Home } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Avatar } from '../../../ui/Avatar';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { ChildRequestRow } from '../../enrolment/ChildRequestRow';
import { useHomeMessages } from './messages';

/** Open requests and offers, and the children who have neither a group nor a request. */
export function HomeEnrolment({ home }: { home: Home }): ReactElement | null {
  const t = useHomeMessages();
  const { openScreen } = useScreenNavigation();
  const { children, requests } = home;
  const unenrolledChildren = children.filter(
    ({ id, groupNames }) => groupNames.length === 0 && !requests.some((request) => request.childId === id),
  );
  if (requests.length === 0 && unenrolledChildren.length === 0) {
    return null;
  }
  return (
    <Section title={t('enrolment')}>
      <List>
        {requests.map((request) => (
          <ChildRequestRow key={request.id} request={request} />
        ))}
        {unenrolledChildren.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t('chooseGroup')}
            onPress={() => openScreen('Enrol', { childId: id })}
          />
        ))}
      </List>
    </Section>
  );
}
