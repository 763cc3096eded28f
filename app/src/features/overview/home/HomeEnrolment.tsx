import type { Home } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Avatar } from '../../../ui/Avatar';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { ChildRequestRow } from '../../enrolment/ChildRequestRow';
import { ChildRow } from '../../families/children/ChildRow';
import { useHomeMessages } from './messages';

/** Open requests and offers, and the children who have neither a planned class nor a request. */
export function HomeEnrolment({ home }: { home: Home }): ReactElement | null {
  const t = useHomeMessages();
  const { openScreen } = useScreenNavigation();
  const { children, classes, requests } = home;
  const shownChildIds = new Set([...classes, ...requests].map((item) => item.childId));
  const otherChildren = children.filter((child) => !shownChildIds.has(child.id));
  if (requests.length === 0 && otherChildren.length === 0) {
    return null;
  }
  return (
    <Section title={t('enrolment')}>
      <List>
        {requests.map((request) => (
          <ChildRequestRow key={request.id} request={request} />
        ))}
        {otherChildren.map((child) =>
          child.groupNames.length > 0 ? (
            <ChildRow key={child.id} child={child} />
          ) : (
            <ListRow
              key={child.id}
              leading={<Avatar name={child.name} />}
              title={child.name}
              subtitle={t('chooseGroup')}
              onPress={() => openScreen('Enrol', { childId: child.id })}
            />
          ),
        )}
      </List>
    </Section>
  );
}
