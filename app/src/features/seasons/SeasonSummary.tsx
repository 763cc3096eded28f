import type { SeasonCopy } from '@attendance/contract';
import QrCode from 'lucide-react-native/icons/qr-code';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { joinDetails } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/layout/Card';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useSeasonsMessages } from './messages';

export function SeasonSummary({ season }: { season: SeasonCopy }): ReactElement {
  const t = useSeasonsMessages();
  const { replaceScreen } = useScreenNavigation();
  const { groupCount, classCount, requestCount, skippedSeriesCount } = season;
  return (
    <>
      <HeroCard>
        <Text variant="title" color="onHero" headingLevel={2}>
          {t('created')}
        </Text>
        <Text color="onHeroMuted">
          {joinDetails(
            t('groupCount', { count: groupCount }),
            t('classCount', { count: classCount }),
            requestCount > 0 && t('requestCount', { count: requestCount }),
          )}
        </Text>
        {requestCount > 0 && (
          <Button variant="highlight" label={t('openRequests')} onPress={() => replaceScreen('Requests')} />
        )}
      </HeroCard>
      {skippedSeriesCount > 0 && (
        <Notice
          tone="warning"
          title={t('skippedSeries', { count: skippedSeriesCount })}
          message={t('skippedSeriesHint')}
        />
      )}
      <List>
        <ListRow icon={Shapes} title={t('openGroups')} onPress={() => replaceScreen('Groups')} />
        <ListRow icon={QrCode} title={t('shareLink')} onPress={() => replaceScreen('EnrolmentLink')} />
      </List>
    </>
  );
}
