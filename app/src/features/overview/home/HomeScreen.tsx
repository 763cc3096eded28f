import type { Home } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { capitalizeText, useFormatters } from '../../../i18n/useFormatters';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Columns } from '../../../ui/layout/Columns';
import { Section } from '../../../ui/layout/Section';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { NoChildrenState } from '../../families/children/NoChildrenState';
import { MakeupRow } from '../../makeups/MakeupRow';
import { HomeClasses } from './HomeClasses';
import { useHomeMessages } from './messages';

function HomeContent({ home }: { home: Home }): ReactElement {
  const t = useHomeMessages();
  const { makeups } = home;

  if (home.children.length === 0) {
    return (
      <>
        <NoChildrenState />
      </>
    );
  }
  return (
    <Columns minColumnWidth={380} gap="xl">
      <Stack gap="xl">
        <HomeClasses home={home} />
      </Stack>
      <Stack gap="xl">
        {makeups.length > 0 && (
          <Section title={t('makeups')}>
            <List>
              {makeups.map((makeup) => (
                <MakeupRow key={makeup.id} makeup={makeup} showsChildName />
              ))}
            </List>
          </Section>
        )}
      </Stack>
    </Columns>
  );
}

export function HomeScreen(): ReactElement {
  const t = useHomeMessages();
  const { formatDate } = useFormatters();
  const today = useSchoolTime().date;
  const query = useApiQuery('getHome', {}, { isPersisted: true });
  return (
    <Screen title={t('title')} subtitle={capitalizeText(formatDate(today, 'weekdayLong'))} width="wide">
      <QueryView query={query}>{(home) => <HomeContent home={home} />}</QueryView>
    </Screen>
  );
}
