import { object } from 'yup';
import { field } from '../../core/field';
import type { Infer } from '../../core/shape';
import { createIssue } from '../../core/validationIssue';

export const MAX_CHILDREN_PER_GUARDIAN = 20;
export const MAX_GUARDIANS_PER_CHILD = 6;
export const MAX_SAFETY_NOTE_LENGTH = 300;

export const FAMILY_FILTERS = ['current', 'withoutLogin', 'archived'] as const;
export type FamilyFilter = (typeof FAMILY_FILTERS)[number];

export const childInput = object({
  name: field.name,
  birthDate: field.date,
  safetyNote: field.optional(field.text(MAX_SAFETY_NOTE_LENGTH)),
});
export type ChildInput = Infer<typeof childInput>;

/** `birthDate` may stay null for a child who was imported without one. */
export const childUpdateInput = childInput.shape({ birthDate: field.optional(field.date) });
export type ChildUpdateInput = Infer<typeof childUpdateInput>;

export const guardianInput = object({
  name: field.name,
  email: field.optional(field.email),
  phone: field.optional(field.phone),
});
export type GuardianInput = Infer<typeof guardianInput>;

/** An existing guardian by `id` or, when `id` is null, the details of a new one. */
const guardianChoiceInput = guardianInput
  .shape({ id: field.optional(field.id), name: field.optional(field.name) })
  .test('idOrName', ({ id, name }, context) => {
    return (
      Boolean(id ?? name) ||
      context.createError({ path: `${context.path}.name`, message: createIssue('required') })
    );
  });
export type GuardianChoice = Infer<typeof guardianChoiceInput>;

export const childWithGuardiansInput = childInput.shape({
  /** The first one becomes the primary guardian. */
  guardians: field.list(guardianChoiceInput, 1, MAX_GUARDIANS_PER_CHILD),
  sendsInvitations: field.boolean,
  groupId: field.optional(field.id),
  issuesFirstCharge: field.boolean,
});
export type ChildWithGuardiansInput = Infer<typeof childWithGuardiansInput>;

export const guardianLinkInput = object({ guardian: guardianChoiceInput, sendsInvitation: field.boolean });
export type GuardianLinkInput = Infer<typeof guardianLinkInput>;

export const personSearchInput = object({ search: field.search, offset: field.offset });
