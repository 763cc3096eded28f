import type { TeacherClass } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { ClassRow } from '../../timetable/ClassRow';
import { MarkingBadge } from './MarkingBadge';
import { useHeadcountText } from './useHeadcountText';

interface TeacherClassRowProps {
  item: TeacherClass;
  today: string;
  showsDate?: boolean;
}

/** A class with its headcount and the state of its attendance. It opens the roster. */
export function TeacherClassRow({ item, today, showsDate }: TeacherClassRowProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const headcountText = useHeadcountText(item);
  const isHeld = item.status !== 'cancelled';
  return (
    <ClassRow
      item={item}
      showsDate={showsDate}
      details={isHeld ? headcountText : null}
      onPress={() => openScreen('Attendance', { classId: item.id })}
    >
      {isHeld && item.date <= today && <MarkingBadge item={item} />}
    </ClassRow>
  );
}
