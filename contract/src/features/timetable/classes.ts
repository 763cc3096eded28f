import { object } from 'yup';
import { field } from '../../core/field';
import { defineRoute } from '../../core/route';
import { createdShape, shape, type Infer } from '../../core/shape';
import { clashOverrideInput } from './clashes';
import { headcountFields, classSummaryFields } from './classSummary';
import { classTimesInput } from './classTimes';

export const classInput = classTimesInput.shape({ date: field.date });
export type ClassInput = Infer<typeof classInput>;

export const newClassInput = classInput.shape({ groupId: field.id });
export type NewClassInput = Infer<typeof newClassInput>;

export const followingClassesInput = classTimesInput.shape({ weekday: field.integer(1, 7) });
export type FollowingClassesInput = Infer<typeof followingClassesInput>;

export const classCancellationInput = object({ reason: field.optional(field.line(200)) });

export const substituteInput = clashOverrideInput.shape({
  teacherId: field.optional(field.id),
  /** Applies the change to all of the group's classes through this date. */
  lastDate: field.optional(field.date),
});
export type SubstituteInput = Infer<typeof substituteInput>;

const managedClassShape = shape.object({
  ...classSummaryFields,
  ...headcountFields,
  groupTeacherId: shape.nullable(shape.id),
  seriesId: shape.nullable(shape.id),
  seriesLastDate: shape.nullable(shape.date),
  canDelete: shape.boolean,
});
export type ManagedClass = Infer<typeof managedClassShape>;

export const classRoutes = {
  createClass: defineRoute({
    method: 'POST',
    path: '/api/classes',
    summary: 'Create a one-off class',
    access: ['admin'],
    input: newClassInput,
    output: createdShape,
  }),
  getManagedClass: defineRoute({
    method: 'GET',
    path: '/api/classes/:classId',
    summary: 'Get a class with its series and head counts',
    access: ['admin'],
    output: managedClassShape,
  }),
  updateClass: defineRoute({
    method: 'PUT',
    path: '/api/classes/:classId',
    summary: 'Move one class to another date, time or room',
    access: ['admin'],
    input: classInput,
  }),
  updateFollowingClasses: defineRoute({
    method: 'PUT',
    path: '/api/classes/:classId/following',
    summary: 'Move a class and the rest of its series; cancelled and individually moved classes stay',
    access: ['admin'],
    input: followingClassesInput,
  }),
  setSubstitute: defineRoute({
    method: 'PUT',
    path: '/api/classes/:classId/substitute',
    summary: 'Set or remove the substitute teacher',
    access: ['admin'],
    input: substituteInput,
  }),
  cancelClass: defineRoute({
    method: 'POST',
    path: '/api/classes/:classId/cancellation',
    summary: 'Cancel a class and return the make-ups booked in it',
    access: ['admin'],
    input: classCancellationInput,
  }),
  restoreClass: defineRoute({
    method: 'DELETE',
    path: '/api/classes/:classId/cancellation',
    summary: 'Restore a cancelled class',
    access: ['admin'],
    input: clashOverrideInput,
  }),
  deleteClass: defineRoute({
    method: 'DELETE',
    path: '/api/classes/:classId',
    summary: 'Delete a class that has no attendance or make-ups and that no family expects',
    access: ['admin'],
  }),
};
