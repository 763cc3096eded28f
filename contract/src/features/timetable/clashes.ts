import { object } from 'yup';
import { field } from '../../core/field';
import type { Infer } from '../../core/shape';

/** Without `allowsClashes`, a write that causes a clash is refused with the code `class_clash`. */
export const clashOverrideInput = object({ allowsClashes: field.optional(field.boolean) });
export type ClashOverride = Infer<typeof clashOverrideInput>;

export interface Clash {
  kind: 'room' | 'teacher' | 'dayOff';
  /** The name of the room, the teacher or the day off. */
  name: string;
  date: string;
  /** The group and times of the other class. For a day off, those of the class itself. */
  groupName: string;
  startTime: string;
  endTime: string;
}

/** The `details` of a `class_clash` error: the earliest clashes, and the number of clashing classes. */
export type ClashDetails = { clashes: Clash[]; clashCount: number };
