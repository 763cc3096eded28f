import { shape, type Infer } from '../../core/shape';

/** Spread these into `shape.object` to extend a class summary. */
export const classSummaryFields = {
  id: shape.id,
  groupId: shape.id,
  groupName: shape.string,
  date: shape.date,
  startTime: shape.time,
  endTime: shape.time,
  startsAt: shape.instant,
  endsAt: shape.instant,
  status: shape.enum(['scheduled', 'changed', 'cancelled']),
  cancellationReason: shape.nullable(shape.string),
  /** With `originalStartTime`, the start before the class was moved. */
  originalDate: shape.nullable(shape.date),
  originalStartTime: shape.nullable(shape.time),
  roomId: shape.id,
  roomName: shape.string,
  locationId: shape.id,
  locationName: shape.string,
  address: shape.string,
  /** The substitute if there is one, otherwise the group's teacher. */
  teacherId: shape.nullable(shape.id),
  teacherName: shape.nullable(shape.string),
  hasSubstitute: shape.boolean,
};

export const classSummaryShape = shape.object(classSummaryFields);
export type ClassSummary = Infer<typeof classSummaryShape>;

export const headcountFields = {
  enrolledCount: shape.integer,
  /** Children with a reported absence. */
  awayCount: shape.integer,
  guestCount: shape.integer,
  /** Children whom staff have marked. */
  markedCount: shape.integer,
};

export const classCountShape = shape.object({ classCount: shape.integer });
