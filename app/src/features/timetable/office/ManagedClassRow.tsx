import type { ClassSummary } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { ClassRow } from '../ClassRow';

export function ManagedClassRow({ item, onOpen }: { item: ClassSummary; onOpen?: () => void }): ReactElement {
  const { openScreen } = useScreenNavigation();

  function openClass(): void {
    onOpen?.();
    openScreen('ManageClass', { classId: item.id });
  }

  return <ClassRow item={item} details={item.hasSubstitute ? null : item.teacherName} onPress={openClass} />;
}
