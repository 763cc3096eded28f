import { object } from 'yup';
import { field } from '../core/field';
import { LANGUAGES } from '../core/language';
import { defineRoute } from '../core/route';
import { shape, type Infer } from '../core/shape';
import { grantedMembershipShape } from './members';

export const SETUP_STEP_COUNT = 5;

export const DEFAULT_TIME_ZONE = 'Europe/Warsaw';

/** A fixed list, because phones cannot enumerate zones and each needs a translated name. */
export const TIME_ZONES = [
  DEFAULT_TIME_ZONE,
  'Europe/London',
  'Europe/Vilnius',
  'Atlantic/Reykjavik',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'America/Sao_Paulo',
  'Asia/Dubai',
  'Australia/Sydney',
  'Pacific/Auckland',
] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

export const schoolsErrors = { time_zone_locked: 409 } as const;

export const schoolInput = object({
  name: field.name,
  language: field.enum(LANGUAGES),
  timeZone: field.enum(TIME_ZONES),
});
export type SchoolInput = Infer<typeof schoolInput>;

const schoolDetailsShape = shape.object({
  name: shape.string,
  language: shape.enum(LANGUAGES),
  timeZone: shape.enum(TIME_ZONES),
  hasClasses: shape.boolean,
});
export type SchoolDetails = Infer<typeof schoolDetailsShape>;

export const schoolsRoutes = {
  createSchool: defineRoute({
    method: 'POST',
    path: '/api/schools',
    summary: 'Create a school with the caller as its admin, and start its trial',
    access: 'user',
    input: schoolInput.shape({
      language: field.optional(field.enum(LANGUAGES)),
      timeZone: field.optional(field.enum(TIME_ZONES)),
    }),
    output: grantedMembershipShape,
  }),
  getSchool: defineRoute({
    method: 'GET',
    path: '/api/school',
    summary: "Get the school's name, language and time zone",
    access: ['admin'],
    output: schoolDetailsShape,
  }),
  updateSchool: defineRoute({
    method: 'PUT',
    path: '/api/school',
    summary: 'Update the school; its time zone can change only while it has no classes',
    access: ['admin'],
    input: schoolInput,
  }),
  completeSetupStep: defineRoute({
    method: 'PUT',
    path: '/api/school/setup',
    summary: 'Record that the setup wizard is complete up to a step; progress never decreases',
    access: ['admin'],
    input: object({ step: field.integer(1, SETUP_STEP_COUNT) }),
    isAllowedAfterTrial: true,
  }),
};
