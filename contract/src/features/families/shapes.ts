import { shape, type Infer } from '../../core/shape';

const guardianFields = {
  id: shape.id,
  name: shape.string,
  email: shape.nullable(shape.string),
  phone: shape.nullable(shape.string),
  /** A guardian whose login has 'ended' gets no mail until they are invited again. */
  loginStatus: shape.enum(['active', 'invited', 'ended', 'none']),
};
const guardianShape = shape.object(guardianFields);
export type Guardian = Infer<typeof guardianShape>;

export const guardianSummaryShape = shape.object({
  ...guardianFields,
  childNames: shape.array(shape.string),
});
export type GuardianSummary = Infer<typeof guardianSummaryShape>;

const childSummaryFields = {
  id: shape.id,
  name: shape.string,
  birthDate: shape.nullable(shape.date),
  groupNames: shape.array(shape.string),
  isArchived: shape.boolean,
};
export const childSummaryShape = shape.object(childSummaryFields);
export type ChildSummary = Infer<typeof childSummaryShape>;

export const childSearchResultShape = shape.object({
  ...childSummaryFields,
  primaryGuardianId: shape.id,
  guardianName: shape.string,
});
export type ChildSearchResult = Infer<typeof childSearchResultShape>;

export const childProfileShape = shape.object({
  id: shape.id,
  name: shape.string,
  birthDate: shape.nullable(shape.date),
  safetyNote: shape.nullable(shape.string),
  isArchived: shape.boolean,
  isDeletable: shape.boolean,
  /** The primary guardian comes first. Empty unless the caller is an admin. */
  guardians: shape.array(guardianShape),
});
export type ChildProfile = Infer<typeof childProfileShape>;

export const familyShape = shape.object({
  guardian: guardianShape,
  isArchived: shape.boolean,
  isAnonymised: shape.boolean,
  children: shape.array(childSummaryShape),
  /** The other guardians of `children`. */
  otherGuardians: shape.array(guardianShape),
});
export type Family = Infer<typeof familyShape>;
