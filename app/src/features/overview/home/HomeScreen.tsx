import type { Home } from '@attendance/contract';
import { useDeferredValue, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { capitalizeText, useFormatters } from '../../../i18n/useFormatters';
import { useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Columns } from '../../../ui/layout/Columns';
import { Section } from '../../../ui/layout/Section';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { size } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { NoChildrenState } from '../../families/children/NoChildrenState';
import { MakeupRow } from '../../makeups/MakeupRow';
import { PostRow } from '../../posts/PostRow';
import { LinkedSection } from '../LinkedSection';
import { HomeBalance } from './HomeBalance';
import { HomeClasses } from './HomeClasses';
import { HomeEnrolment } from './HomeEnrolment';
import { useHomeMessages } from './messages';

function HomeContent({ home }: { home: Home }): ReactElement {
  const t = useHomeMessages();
  const { openScreen } = useScreenNavigation();
  const { isWide } = useLayout();
  // On a phone these sections start below the fold, so the first paint does not wait for them.
  const showsLowerSections = useDeferredValue(true, isWide);
  const { balance, makeups, posts } = home;
  const newsSection = posts.length > 0 && (
    <LinkedSection title={t('news')} linkLabel={t('openNews')} onOpen={() => openScreen('News')}>
      <List>
        {posts.map((post) => (
          <PostRow key={post.id} post={post} />
        ))}
      </List>
    </LinkedSection>
  );

  if (home.children.length === 0) {
    return (
      <>
        <NoChildrenState />
        {balance.balance !== 0 && <HomeBalance balance={balance} />}
        {newsSection}
      </>
    );
  }
  return (
    <Columns minColumnWidth={isWide ? 300 : size.column} gap="xl">
      <HomeClasses home={home}>{!isWide && <HomeBalance balance={balance} />}</HomeClasses>
      {showsLowerSections && (
        <Stack gap="xl">
          {isWide && <HomeBalance balance={balance} />}
          {makeups.length > 0 && (
            <Section title={t('makeups')}>
              <List>
                {makeups.map((makeup) => (
                  <MakeupRow key={makeup.id} makeup={makeup} showsChildName />
                ))}
              </List>
            </Section>
          )}
          <HomeEnrolment home={home} />
          {newsSection}
        </Stack>
      )}
    </Columns>
  );
}

export function HomeScreen(): ReactElement {
  const getSectionLabel = useSectionLabel();
  const { formatDate } = useFormatters();
  const today = useSchoolTime().date;
  const query = useApiQuery('getHome', {}, { isPersisted: true });
  return (
    <Screen
      title={getSectionLabel('Home')}
      subtitle={capitalizeText(formatDate(today, 'weekdayLong'))}
      width="wide"
    >
      <QueryView query={query}>{(home) => <HomeContent home={home} />}</QueryView>
    </Screen>
  );
}
