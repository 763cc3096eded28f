import type { Selectable } from 'kysely';
import type { Classes, ClassSeries, DaysOff } from '../../core/db/schema.generated';

export type ClassRow = Selectable<Classes>;
export type SeriesRow = Selectable<ClassSeries>;
export type DayOffRow = Selectable<DaysOff>;
