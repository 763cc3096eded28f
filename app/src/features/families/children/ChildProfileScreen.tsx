import type { ChildProfile } from '@attendance/contract';
import Archive from 'lucide-react-native/icons/archive';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { useAudience } from '../../../session/useSession';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { getVisibleData, QueryStatus } from '../../../ui/state/QueryView';
import { ChildAttendanceSection } from '../../absences/ChildAttendanceSection';
import { ChildEnrolments } from '../../enrolment/ChildEnrolments';
import { useMarkSubjectSeen } from '../../notifications/useMarkSubjectSeen';
import { ChildGuardiansSection } from '../guardians/ChildGuardiansSection';
import { useFamiliesMessages } from '../messages';
import { useAgeText } from '../useAgeText';
import { ChildActions } from './ChildActions';

function ChildNotices({ child }: { child: ChildProfile }): ReactElement {
  const t = useFamiliesMessages();
  const write = useApiWrite();
  const isAdmin = useAudience() === 'admin';
  const restoreAction = { label: t('restore'), onPress: () => write('restoreChild', { childId: child.id }) };
  return (
    <>
      {child.isArchived && (
        <Notice
          tone="neutral"
          icon={Archive}
          title={t('archivedChildNotice')}
          action={isAdmin ? restoreAction : undefined}
        />
      )}
      {child.safetyNote ? (
        <Notice tone="warning" icon={HeartPulse} title={t('safetyNote')} message={child.safetyNote} />
      ) : null}
    </>
  );
}

export function ChildProfileScreen(): ReactElement {
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const getAgeText = useAgeText(useSchoolTime().date);
  const { childId } = useScreenParams<'ChildProfile'>();
  const isAdmin = useAudience() === 'admin';
  const query = useApiQuery('getChild', { childId }, { isPersisted: !isAdmin });
  const child = getVisibleData(query);
  useMarkSubjectSeen(childId);
  return (
    <Screen
      title={child?.name ?? common('child')}
      subtitle={child?.birthDate && joinDetails(getAgeText(child.birthDate), formatDate(child.birthDate))}
      actions={child && <ChildActions child={child} />}
    >
      {/* The sections mount while the profile loads, so that all requests run in parallel. */}
      {child || query.isLoading ? (
        <>
          {child && <ChildNotices child={child} />}
          {!child?.isArchived && <ChildEnrolments childId={childId} />}
          {child && isAdmin && <ChildGuardiansSection child={child} />}
          <ChildAttendanceSection childId={childId} />
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
