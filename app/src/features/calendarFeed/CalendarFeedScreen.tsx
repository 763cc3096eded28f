import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/layout/Card';
import { Screen } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { FeedDetails } from './FeedDetails';
import { useCalendarFeedMessages } from './messages';

export function CalendarFeedScreen(): ReactElement {
  const t = useCalendarFeedMessages();
  const getSectionLabel = useSectionLabel();
  const write = useApiWrite();
  const query = useApiQuery('getCalendarFeed', {});
  return (
    <Screen title={getSectionLabel('CalendarFeed')}>
      <QueryView query={query}>
        {({ url }) => (
          <>
            <HeroCard>
              <Text variant="heading" color="onHero" headingLevel={2}>
                {t('heading')}
              </Text>
              <Text variant="secondary" color="onHeroMuted">
                {t('description')}
              </Text>
              {url === null && (
                <Button
                  variant="highlight"
                  label={t('createAddress')}
                  onPress={() => write('createCalendarFeed', {})}
                />
              )}
            </HeroCard>
            {url !== null && <FeedDetails url={url} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
