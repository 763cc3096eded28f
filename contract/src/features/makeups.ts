import { object } from 'yup';
import { HOUR_MS } from '../core/dates';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { localInstantShape, shape, type Infer } from '../core/shape';
import { classSummaryFields } from './timetable';

export const makeupsErrors = {
  makeup_unavailable: 409,
  makeup_used: 409,
  booking_deadline_passed: 409,
  slot_unavailable: 409,
} as const;

/** A report earns a make-up, and a booking can be changed, until this long before the class. */
export const MAKEUP_NOTICE_MS = 2 * HOUR_MS;

const MAKEUP_STATUSES = ['available', 'booked', 'used', 'expired', 'cancelled'] as const;
export type MakeupStatus = (typeof MAKEUP_STATUSES)[number];

const NO_SLOT_REASONS = [
  'no_matching_group',
  'no_class_in_window',
  'schedule_clash',
  'no_free_seat',
] as const;
export type NoSlotReason = (typeof NO_SLOT_REASONS)[number];

const makeupClassShape = shape.object({
  id: shape.id,
  groupId: shape.id,
  groupName: shape.string,
  date: shape.date,
  startTime: shape.time,
  endTime: shape.time,
  locationName: shape.string,
  roomName: shape.string,
});
export type MakeupClass = Infer<typeof makeupClassShape>;

export const makeupShape = shape.object({
  id: shape.id,
  childId: shape.id,
  childName: shape.string,
  status: shape.enum(MAKEUP_STATUSES),
  lastDate: shape.date,
  missedClass: makeupClassShape,
  targetClass: shape.nullable(makeupClassShape),
  /** The last instant at which the booking can be changed or cancelled. */
  changeDeadline: shape.nullable(localInstantShape),
});
export type Makeup = Infer<typeof makeupShape>;

const makeupSlotShape = shape.object({ ...classSummaryFields, freeSeatCount: shape.integer });
export type MakeupSlot = Infer<typeof makeupSlotShape>;

export const makeupsRoutes = {
  getMakeup: defineRoute({
    method: 'GET',
    path: '/api/makeups/:makeupId',
    summary: 'Get a make-up with its booking',
    access: ['guardian', 'admin'],
    output: makeupShape,
  }),
  listMakeupSlots: defineRoute({
    method: 'GET',
    path: '/api/makeups/:makeupId/slots',
    summary: 'List the classes in which a make-up can be booked, or the reason for none',
    access: ['guardian', 'admin'],
    input: object({ offset: field.offset }),
    output: shape.object({
      items: shape.array(makeupSlotShape),
      nextOffset: shape.nullable(shape.integer),
      noSlotReason: shape.nullable(shape.enum(NO_SLOT_REASONS)),
    }),
  }),
  bookMakeup: defineRoute({
    method: 'PUT',
    path: '/api/makeups/:makeupId/booking',
    summary: 'Book a make-up in a class, or move its booking there',
    access: ['guardian', 'admin'],
    input: object({ classId: field.id }),
    isAllowedAfterTrial: true,
  }),
  cancelMakeupBooking: defineRoute({
    method: 'DELETE',
    path: '/api/makeups/:makeupId/booking',
    summary: 'Cancel a booking, which makes the make-up available again',
    access: ['guardian', 'admin'],
    isAllowedAfterTrial: true,
  }),
  grantMakeups: defineRoute({
    method: 'POST',
    path: '/api/classes/:classId/makeups',
    summary: 'Grant a make-up for a class to one child or, without childId, to every enrolled child',
    access: ['admin'],
    input: object({ childId: field.optional(field.id) }),
    output: shape.object({ grantedCount: shape.integer }),
  }),
  revokeMakeup: defineRoute({
    method: 'DELETE',
    path: '/api/makeups/:makeupId',
    summary: 'Cancel an unused make-up and its booking',
    access: ['admin'],
  }),
  getMakeupSettings: defineRoute({
    method: 'GET',
    path: '/api/makeup-settings',
    summary: "Get the school's make-up settings",
    access: ['admin'],
    output: shape.object({ areFreedSeatsBookable: shape.boolean }),
  }),
  updateMakeupSettings: defineRoute({
    method: 'PUT',
    path: '/api/makeup-settings',
    summary: "Update the school's make-up settings",
    access: ['admin'],
    input: object({ areFreedSeatsBookable: field.boolean }),
  }),
};
