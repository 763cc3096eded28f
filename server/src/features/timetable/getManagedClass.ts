import type { ManagedClass } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { requireFound } from '../../core/errors';
import type { Serializable } from '../../core/http/implementRoute';
import { HEADCOUNT_COLUMNS, selectClassSummaries } from './classSummaries';
import { isClassDeletable } from './removeClasses';
import { SERIES_FINAL_DATE } from './seriesParts';

export async function getManagedClass(
  scope: SchoolScope,
  classId: string,
): Promise<Serializable<ManagedClass>> {
  const managedClass = await selectClassSummaries(scope)
    .leftJoin('classSeries', 'classSeries.id', 'classes.seriesId')
    .select(HEADCOUNT_COLUMNS)
    .select([
      'groups.teacherId as groupTeacherId',
      'classes.seriesId',
      SERIES_FINAL_DATE.$castTo<string | null>().as('seriesLastDate'),
      isClassDeletable(scope.now).as('canDelete'),
    ])
    .where('classes.id', '=', classId)
    .executeTakeFirst();
  return requireFound(managedClass, 'Class');
}
