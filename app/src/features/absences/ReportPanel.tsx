import type { ClassParticipation, FamilyClass } from '@attendance/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useFormatters } from '../../i18n/useFormatters';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { AbsenceRangeDialog } from './AbsenceRangeDialog';
import { useAbsencesMessages } from './messages';

/** A 'timely' report earns a make-up, a 'late' one does not, and after the start none is accepted. */
type ReportPeriod = 'timely' | 'late' | 'started';

interface ReportPanelProps {
  familyClass: FamilyClass;
  participation: ClassParticipation;
}

function useReportPeriod({ startsAt, makeupDeadline }: FamilyClass): ReportPeriod {
  const nowMs = Date.parse(useSchoolTime().instant);
  if (nowMs >= Date.parse(startsAt)) {
    return 'started';
  }
  return nowMs <= Date.parse(makeupDeadline.instant) ? 'timely' : 'late';
}

function DeadlineNotice({ familyClass }: { familyClass: FamilyClass }): ReactElement {
  const t = useAbsencesMessages();
  const { formatDate } = useFormatters();
  const { date: today } = useSchoolTime();
  const { date, time } = familyClass.makeupDeadline;
  const title = t(date === today ? 'reportByTime' : 'reportByDate', {
    time,
    date: formatDate(date, 'short'),
  });
  return <Notice icon={Clock} title={title} />;
}

function ReportedNotice({ familyClass, participation }: ReportPanelProps): ReactElement {
  const t = useAbsencesMessages();
  const write = useApiWrite();
  const canUndo = useReportPeriod(familyClass) !== 'started';

  async function undoReport(): Promise<void> {
    const isConfirmed =
      participation.makeup?.status !== 'booked' ||
      (await requestConfirmation({
        title: t('undoTitle'),
        message: t('undoMessage'),
        confirmLabel: t('undo'),
      }));
    if (isConfirmed) {
      await write('undoAbsence', { classId: familyClass.id, childId: participation.childId });
    }
  }

  return (
    <Notice
      tone="positive"
      title={t('reported')}
      action={canUndo ? { label: t('undo'), onPress: undoReport } : undefined}
    />
  );
}

/** The deadline and the button before a report, and the confirmation with Undo after it. */
export function ReportPanel({ familyClass, participation }: ReportPanelProps): ReactElement | null {
  const t = useAbsencesMessages();
  const write = useApiWrite();
  const period = useReportPeriod(familyClass);
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const { childId, isReported, booking } = participation;

  if (isReported) {
    return <ReportedNotice familyClass={familyClass} participation={participation} />;
  }
  // Until the deadline, a guest changes or cancels the booking instead.
  if (booking && period === 'timely') {
    return null;
  }
  return (
    <>
      {period === 'timely' && <DeadlineNotice familyClass={familyClass} />}
      {period === 'late' && !booking && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t('deadlinePassed')}
          message={t('deadlinePassedHint', { time: familyClass.makeupDeadline.time })}
        />
      )}
      {period === 'started' && <Notice tone="neutral" icon={Clock} title={t('started')} />}
      <Button
        variant="filled"
        label={t('report')}
        isDisabled={period === 'started'}
        onPress={() => write('reportAbsence', { classId: familyClass.id, childId })}
      />
      {period !== 'started' && (
        <Button variant="plain" label={t('reportRange')} onPress={() => setIsRangeOpen(true)} />
      )}
      {isRangeOpen && (
        <AbsenceRangeDialog
          childId={childId}
          defaultDate={familyClass.date}
          onClose={() => setIsRangeOpen(false)}
        />
      )}
    </>
  );
}
