import type { ChildAttendance, ChildAttendanceRecord } from '@attendance/contract';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { capitalizeText, formatPercent, joinDetails, useFormatters } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { Row } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { STATUS_APPEARANCES, useStatusMessages } from '../attendance/attendanceStatus';
import { MakeupRow } from '../makeups/MakeupRow';
import { AbsenceRangeDialog } from './AbsenceRangeDialog';
import { useAbsencesMessages } from './messages';

const INITIAL_RECORD_COUNT = 3;
const RECORD_COUNT_STEP = 10;

interface SectionProps {
  childId: string;
  attendance: ChildAttendance;
}

interface RecordRowProps {
  childId: string;
  record: ChildAttendanceRecord;
}

function RecordRow({ childId, record }: RecordRowProps): ReactElement {
  const { formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const statusText = useStatusMessages();
  const { icon, tone } = STATUS_APPEARANCES[record.attendanceStatus];
  return (
    <ListRow
      leading={<Icon source={icon} color={tone} />}
      title={`${capitalizeText(formatDate(record.date, 'weekdayShort'))}, ${record.startTime}`}
      subtitle={joinDetails(statusText(record.attendanceStatus), record.groupName)}
      onPress={() => openScreen('ClassDetail', { classId: record.id, childId })}
    />
  );
}

function AbsencesSection({ childId, attendance }: SectionProps): ReactElement {
  const t = useAbsencesMessages();
  const { date: today } = useSchoolTime();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Section title={t('absencesAndMakeups')}>
      <List>
        <ListRow
          icon={CalendarRange}
          title={t('report')}
          subtitle={t('rangeRowHint')}
          onPress={() => setIsReporting(true)}
        />
        {attendance.makeups.map((makeup) => (
          <MakeupRow key={makeup.id} makeup={makeup} />
        ))}
        {attendance.upcomingAbsences.map((record) => (
          <RecordRow key={record.id} childId={childId} record={record} />
        ))}
      </List>
      {isReporting && (
        <AbsenceRangeDialog childId={childId} defaultDate={today} onClose={() => setIsReporting(false)} />
      )}
    </Section>
  );
}

function SummarySection({ childId, attendance }: SectionProps): ReactElement {
  const t = useAbsencesMessages();
  const common = useCommonMessages();
  const [recordCount, setRecordCount] = useState(INITIAL_RECORD_COUNT);
  const { percent, attendedCount, markedCount, latestRecords } = attendance;
  return (
    <Section title={t('attendance')}>
      <List>
        <Card>
          <Row gap="md">
            <Text variant="figure" style={{ flexShrink: 0 }}>
              {formatPercent(percent)}
            </Text>
            <Text variant="secondary" color="muted">
              {markedCount > 0
                ? t('attendedCount', { attended: attendedCount, total: markedCount })
                : t('noRecords')}
            </Text>
          </Row>
          {markedCount > 0 && (
            <ProgressBar label={t('attendance')} value={attendedCount} max={markedCount} tone="positive" />
          )}
        </Card>
        {latestRecords.slice(0, recordCount).map((record) => (
          <RecordRow key={record.id} childId={childId} record={record} />
        ))}
      </List>
      {latestRecords.length > recordCount && (
        <Button
          variant="plain"
          label={common('showMore')}
          onPress={() => setRecordCount(recordCount + RECORD_COUNT_STEP)}
        />
      )}
    </Section>
  );
}

/** A child's absences, make-ups and attendance, for the guardian and the admin. */
export function ChildAttendanceSection({ childId }: { childId: string }): ReactElement {
  const query = useApiQuery('getChildAttendance', { childId });
  return (
    <QueryView query={query}>
      {(attendance) => (
        <>
          <AbsencesSection childId={childId} attendance={attendance} />
          <SummarySection childId={childId} attendance={attendance} />
        </>
      )}
    </QueryView>
  );
}
