import { addDays, type ScheduleRange } from '@attendance/contract';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { capitalizeText, joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { ListCell } from '../../../ui/list/List';
import { useScrollProps } from '../../../ui/screen/useScrollProps';
import { EmptyState, type EmptyStateProps } from '../../../ui/state/EmptyState';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { EventRow } from '../../posts/EventRow';
import { DayOffRow } from '../daysOff/DayOffRow';
import { useScheduleMessages } from '../messages';
import { buildAgendaDays, type AgendaClass, type AgendaContent, type AgendaEntry } from './agendaDays';

export interface AgendaProps<Item> {
  content: AgendaContent<Item>;
  range: ScheduleRange;
  renderClass: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  isLatestFirst?: boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

function DayHeading({ date, today }: { date: string; today: string }): ReactElement {
  const t = useScheduleMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const year = date.slice(0, 4);
  const dateText = formatDate(date, 'weekdayLong') + (today.startsWith(year) ? '' : ` ${year}`);
  const text = joinDetails(
    date === today && t('today'),
    date === addDays(today, 1) && common('tomorrow'),
    dateText,
  );
  return (
    <Text
      variant="secondary"
      isStrong
      headingLevel={2}
      color={date === today ? 'accent' : 'muted'}
      style={styles.heading}
    >
      {capitalizeText(text)}
    </Text>
  );
}

/** A virtualized list of days. It is its own scroll view, so its Screen sets `scrolls={false}`. */
export function Agenda<Item extends AgendaClass>({
  content,
  range,
  renderClass,
  empty,
  isLatestFirst,
  header,
  footer,
}: AgendaProps<Item>): ReactElement {
  const scrollProps = useScrollProps();
  const today = useSchoolTime().date;
  const days = buildAgendaDays(content, range);

  function renderEntry(entry: AgendaEntry<Item>): ReactElement {
    switch (entry.type) {
      case 'class':
        return renderClass(entry.item);
      case 'dayOff':
        return <DayOffRow dayOff={entry.dayOff} />;
      case 'event':
        return <EventRow event={entry.event} />;
    }
  }

  return (
    <SectionList
      // Another range starts scrolled to its top.
      key={range.firstDate + range.lastDate}
      {...scrollProps}
      sections={isLatestFirst ? days.reverse() : days}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <DayHeading date={section.date} today={today} />}
      renderSectionFooter={() => <View style={styles.dayGap} />}
      renderItem={({ item, index, section }) => (
        <ListCell isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderEntry(item)}
        </ListCell>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.heading}
      ListEmptyComponent={<EmptyState {...empty} />}
      ListFooterComponent={footer}
      initialNumToRender={24}
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.sm }, dayGap: { height: spacing.lg } });
