import type { ClassParticipation, FamilyClass } from '@attendance/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { capitalizeText, useFormatters } from '../../i18n/useFormatters';
import { useScreenParams } from '../../navigation/useScreenNavigation';
import { useAudience } from '../../session/useSession';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout/Stack';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { getVisibleData, QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { ClassHero } from '../attendance/ClassHero';
import { StatusBadge } from '../attendance/StatusBadge';
import { BookingCard } from '../makeups/BookingCard';
import { MakeupPanel } from '../makeups/MakeupPanel';
import { useMakeupsMessages } from '../makeups/messages';
import { useGrantMakeups } from '../makeups/useGrantMakeups';
import { useMarkSubjectSeen } from '../notifications/useMarkSubjectSeen';
import { useAbsencesMessages } from './messages';
import { ReportPanel } from './ReportPanel';

interface ParticipationProps {
  familyClass: FamilyClass;
  participation: ClassParticipation;
}

function MissedClassMakeup({ participation }: { participation: ClassParticipation }): ReactElement | null {
  const t = useAbsencesMessages();
  const makeupText = useMakeupsMessages();
  const { isReported, isReportLate, makeup } = participation;
  if (makeup && makeup.status !== 'cancelled') {
    return <MakeupPanel makeup={makeup} />;
  }
  if (!isReported) {
    return null;
  }
  const reason = makeup && !isReportLate ? makeupText('cancelled') : t('lateReport');
  return <Notice tone="neutral" title={makeupText('none')} message={reason} />;
}

function Participation({ familyClass, participation }: ParticipationProps): ReactElement {
  const t = useAbsencesMessages();
  const isAdmin = useAudience() === 'admin';
  const grantMakeups = useGrantMakeups();
  const { childId, childName, status, makeup, booking } = participation;
  const isHeld = familyClass.status !== 'cancelled';
  const hasValidMakeup = makeup !== null && makeup.status !== 'cancelled' && makeup.status !== 'expired';
  return (
    <Stack>
      <Row wraps justify="space-between">
        <Row gap="md" style={{ flexShrink: 1 }}>
          <Avatar name={childName} />
          <Text isStrong headingLevel={2}>
            {childName}
          </Text>
        </Row>
        {isHeld && status !== null && <StatusBadge status={status} />}
      </Row>
      {booking?.targetClass && (
        <BookingCard makeup={booking} targetClass={booking.targetClass} subject="targetClass" />
      )}
      {isHeld && <ReportPanel familyClass={familyClass} participation={participation} />}
      {!booking && <MissedClassMakeup participation={participation} />}
      {isAdmin && !hasValidMakeup && !booking && (
        <Button icon={Repeat} label={t('grant')} onPress={() => grantMakeups(familyClass.id, childId)} />
      )}
    </Stack>
  );
}

function ClassDetail({ familyClass }: { familyClass: FamilyClass }): ReactElement {
  const t = useAbsencesMessages();
  const { formatDate } = useFormatters();
  return (
    <>
      <ClassHero
        item={familyClass}
        caption={capitalizeText(formatDate(familyClass.date, 'weekdayLong'))}
        details={[
          { icon: Navigation, text: familyClass.address },
          { icon: UserRound, text: familyClass.teacherName },
        ]}
      />
      {familyClass.status === 'cancelled' && (
        <Notice tone="negative" title={t('cancelled')} message={familyClass.cancellationReason} />
      )}
      {familyClass.participations.map((participation) => (
        <Participation key={participation.childId} familyClass={familyClass} participation={participation} />
      ))}
    </>
  );
}

export function ClassDetailScreen(): ReactElement {
  const t = useAbsencesMessages();
  const { classId, childId } = useScreenParams<'ClassDetail'>();
  const query = useApiQuery('getFamilyClass', { classId, childId });
  useMarkSubjectSeen(classId);
  return (
    <Screen title={getVisibleData(query)?.groupName ?? t('title')}>
      <QueryView query={query}>{(familyClass) => <ClassDetail familyClass={familyClass} />}</QueryView>
    </Screen>
  );
}
