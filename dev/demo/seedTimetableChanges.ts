import { addDays } from '@attendance/contract';
import type { SchoolScope } from '../../server/src/core/access/schoolScope';
import type { ClassRow } from '../../server/src/features/timetable';
import { cancelClass, createDaysOff, updateClass } from '../../server/src/workflows/classChanges';
import type { DemoSchool } from './demoSchool';

function loadDemoClass({ db, today }: SchoolScope, groupId: string, dayOffset: number): Promise<ClassRow> {
  return db
    .selectFrom('classes')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('date', '=', addDays(today, dayOffset))
    .executeTakeFirstOrThrow();
}

export function seedTimetableChanges({ school, groupIds }: DemoSchool): Promise<void> {
  return school.runInScope(async (scope) => {
    const ballet = await loadDemoClass(scope, groupIds.ballet, 4);
    const { date, roomId } = ballet;
    await updateClass(scope, ballet, {
      date,
      roomId,
      startTime: '17:30',
      endTime: '18:30',
      allowsClashes: false,
    });

    const modern = await loadDemoClass(scope, groupIds.modern, 5);
    await cancelClass(scope, modern.id, 'Wyjazd na zawody');

    const closedDate = addDays(scope.today, 18);
    await createDaysOff(scope, [
      { name: 'Szkolenie kadry', firstDate: closedDate, lastDate: closedDate, locationId: null },
    ]);

    // They stay unread in the inbox, but show no banner at the first sign-in.
    await scope.db.updateTable('notifications').set({ deliveredAt: scope.now }).execute();
  });
}
