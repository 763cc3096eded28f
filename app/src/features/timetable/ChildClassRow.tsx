import type { ChildClass } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { ChildClassBadges, hasChildClassBadges } from '../attendance/ChildClassBadges';
import { ClassRow } from './ClassRow';

/** A class of one of the guardian's children. It opens the class's details. */
export function ChildClassRow({ item, showsDate }: { item: ChildClass; showsDate?: boolean }): ReactElement {
  const { openScreen } = useScreenNavigation();
  return (
    <ClassRow
      item={item}
      childName={item.childName}
      showsDate={showsDate}
      onPress={() => openScreen('ClassDetail', { classId: item.id, childId: item.childId })}
    >
      {hasChildClassBadges(item) && <ChildClassBadges item={item} />}
    </ClassRow>
  );
}
