import { MARK_STATUSES, type GroupHistory } from '@attendance/contract';
import Table from 'lucide-react-native/icons/table-2';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useApiQuery } from '../../../api/useApiQuery';
import { formatPercent } from '../../../i18n/useFormatters';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { Stepper } from '../../../ui/controls/Stepper';
import { Row, Stack } from '../../../ui/layout/Stack';
import { VirtualList } from '../../../ui/list/VirtualList';
import { Screen } from '../../../ui/screen/Screen';
import { EmptyState } from '../../../ui/state/EmptyState';
import { getVisibleData, QueryView } from '../../../ui/state/QueryView';
import { Text } from '../../../ui/Text';
import { size, spacing } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { StatusBadge } from '../StatusBadge';
import { DATE_COLUMN_WIDTH, HistoryHeader, HistoryRow } from './HistoryGrid';
import { useHistoryMessages } from './messages';

const NAME_COLUMN_WIDTH = { narrow: 130, wide: 240 };

/** The number of dates that fit beside the name column, which therefore never scrolls away. */
function useDateColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const { isWide, gutter } = useLayout();
  const contentWidth = Math.min(size.wide, width - 2 * gutter - (isWide ? size.sidebar : 0));
  const nameWidth = NAME_COLUMN_WIDTH[isWide ? 'wide' : 'narrow'] * fontScale;
  return Math.max(2, Math.floor((contentWidth - nameWidth) / DATE_COLUMN_WIDTH));
}

interface HistoryToolbarProps {
  history: GroupHistory;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

function HistoryToolbar({ history, pageIndex, onPageChange }: HistoryToolbarProps): ReactElement {
  const t = useHistoryMessages();
  return (
    <>
      <Stepper
        previous={{
          label: t('earlier'),
          isDisabled: !history.hasEarlierClasses,
          onPress: () => onPageChange(pageIndex + 1),
        }}
        next={{ label: t('later'), isDisabled: pageIndex === 0, onPress: () => onPageChange(pageIndex - 1) }}
      >
        <Stack fills gap="none">
          <Text variant="figure">{formatPercent(history.percent)}</Text>
          <Text variant="caption" color="muted">
            {t('overall')}
          </Text>
        </Stack>
      </Stepper>
      {history.participants.length > 0 && <HistoryHeader classes={history.classes} />}
    </>
  );
}

function HistoryLegend(): ReactElement {
  return (
    <Row wraps style={{ marginTop: spacing.lg }}>
      {[...MARK_STATUSES, 'makeup' as const].map((status) => (
        <StatusBadge key={status} status={status} />
      ))}
    </Row>
  );
}

export function GroupHistoryScreen(): ReactElement {
  const t = useHistoryMessages();
  const { groupId } = useScreenParams<'GroupHistory'>();
  const classCount = useDateColumnCount();
  const [pageIndex, setPageIndex] = useState(0);
  const query = useApiQuery(
    'getGroupHistory',
    { groupId, classCount, offset: pageIndex * classCount },
    { keepsPreviousData: true },
  );
  const history = getVisibleData(query);
  return (
    <Screen
      title={t('title')}
      subtitle={history?.groupName}
      width="wide"
      scrolls={false}
      toolbar={
        history && <HistoryToolbar history={history} pageIndex={pageIndex} onPageChange={setPageIndex} />
      }
    >
      <QueryView query={query}>
        {({ participants, classes }) => (
          <VirtualList
            items={participants}
            getKey={({ childId }) => childId}
            renderRow={(participant) => <HistoryRow participant={participant} classes={classes} />}
            emptyContent={<EmptyState icon={Table} title={t('emptyTitle')} message={t('emptyMessage')} />}
            footer={participants.length > 0 ? <HistoryLegend /> : null}
          />
        )}
      </QueryView>
    </Screen>
  );
}
