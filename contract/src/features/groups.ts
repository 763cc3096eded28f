import { object } from 'yup';
import { createDateRangeRule, field } from '../core/field';
import { defineRoute } from '../core/route';
import { createdShape, shape, type Infer } from '../core/shape';

export const MAX_ACTIVE_GROUP_COUNT = 1000;
export const DEFAULT_MAKEUP_WINDOW_DAYS = 30;
const MAX_GROUP_DURATION_DAYS = 3660;

export const groupsErrors = {
  group_limit_reached: 409,
  capacity_below_enrolments: 409,
  group_is_archived: 409,
  group_has_earlier_classes: 409,
  group_has_enrolments: 409,
  group_has_history: 409,
} as const;

export const groupInput = object({
  name: field.name,
  category: field.optional(field.name),
  capacity: field.capacity,
  monthlyPrice: field.price,
  teacherId: field.optional(field.id),
  makeupWindowDays: field.integer(0, 365),
  firstDate: field.date,
  lastDate: field.optional(field.date),
}).test(createDateRangeRule('firstDate', 'lastDate', MAX_GROUP_DURATION_DAYS));
export type GroupInput = Infer<typeof groupInput>;

export const weeklyTimeShape = shape.object({
  weekday: shape.integer,
  startTime: shape.time,
  endTime: shape.time,
  roomName: shape.string,
  locationName: shape.string,
  address: shape.string,
});
export type WeeklyTime = Infer<typeof weeklyTimeShape>;

const groupSummaryFields = {
  id: shape.id,
  name: shape.string,
  category: shape.nullable(shape.string),
  capacity: shape.integer,
  monthlyPrice: shape.amount,
  makeupWindowDays: shape.integer,
  firstDate: shape.date,
  lastDate: shape.nullable(shape.date),
  isActive: shape.boolean,
  teacherId: shape.nullable(shape.id),
  teacherName: shape.nullable(shape.string),
  weeklyTimes: shape.array(weeklyTimeShape),
  enrolledCount: shape.integer,
  waitingCount: shape.integer,
};
export const groupSummaryShape = shape.object(groupSummaryFields);
export type GroupSummary = Infer<typeof groupSummaryShape>;

const teacherGroupShape = shape.object({
  id: shape.id,
  name: shape.string,
  weeklyTimes: shape.array(weeklyTimeShape),
  enrolledCount: shape.integer,
});
export type TeacherGroup = Infer<typeof teacherGroupShape>;

const participantShape = shape.object({
  childId: shape.id,
  name: shape.string,
  birthDate: shape.nullable(shape.date),
  safetyNote: shape.nullable(shape.string),
  firstDate: shape.date,
  guardians: shape.array(
    shape.object({
      id: shape.id,
      name: shape.string,
      email: shape.nullable(shape.string),
      phone: shape.nullable(shape.string),
    }),
  ),
});
export type Participant = Infer<typeof participantShape>;

const groupDetailShape = shape.object({
  ...groupSummaryFields,
  participants: shape.array(participantShape),
  isDeletable: shape.boolean,
});
export type GroupDetail = Infer<typeof groupDetailShape>;

export const groupsRoutes = {
  listGroups: defineRoute({
    method: 'GET',
    path: '/api/groups',
    summary: `List the active groups, or the latest ${MAX_ACTIVE_GROUP_COUNT} archived ones`,
    access: ['admin'],
    input: object({ isArchived: field.optional(field.boolean) }),
    output: shape.array(groupSummaryShape),
  }),
  createGroup: defineRoute({
    method: 'POST',
    path: '/api/groups',
    summary: 'Create a group',
    access: ['admin'],
    input: groupInput,
    output: createdShape,
  }),
  updateGroup: defineRoute({
    method: 'PUT',
    path: '/api/groups/:groupId',
    summary: 'Update a group; a changed capacity rebalances its waiting list',
    access: ['admin'],
    input: groupInput,
  }),
  getGroup: defineRoute({
    method: 'GET',
    path: '/api/groups/:groupId',
    summary: 'Get a group with its enrolled children',
    access: ['admin'],
    output: groupDetailShape,
  }),
  archiveGroup: defineRoute({
    method: 'POST',
    path: '/api/groups/:groupId/archive',
    summary: 'Archive an empty or ended group; this ends its classes and rejects its open requests',
    access: ['admin'],
  }),
  restoreGroup: defineRoute({
    method: 'POST',
    path: '/api/groups/:groupId/restore',
    summary: 'Restore an archived group',
    access: ['admin'],
  }),
  deleteGroup: defineRoute({
    method: 'DELETE',
    path: '/api/groups/:groupId',
    summary: 'Delete a group that nothing refers to',
    access: ['admin'],
  }),
  listTeacherGroups: defineRoute({
    method: 'GET',
    path: '/api/own-groups',
    summary: "List the teacher's active groups",
    access: ['teacher'],
    output: shape.array(teacherGroupShape),
  }),
  getParticipants: defineRoute({
    method: 'GET',
    path: '/api/groups/:groupId/participants',
    summary: "Get a group's children with their safety notes and guardians' contacts",
    access: ['teacher', 'admin'],
    output: shape.object({ groupName: shape.string, participants: shape.array(participantShape) }),
  }),
};
