import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { createdShape, shape, type Infer } from '../core/shape';

export const MAX_CHILDREN_PER_GUARDIAN = 20;

export const familiesErrors = { child_already_added: 409, child_limit_reached: 409 } as const;

export const childInput = object({
  name: field.name,
  birthDate: field.date,
  safetyNote: field.optional(field.text(300)),
});
export type ChildInput = Infer<typeof childInput>;

export const guardianInput = object({
  name: field.name,
  email: field.optional(field.email),
  phone: field.optional(field.phone),
});
export type GuardianInput = Infer<typeof guardianInput>;

const searchInput = object({ search: field.search, offset: field.offset });

const guardianSummaryShape = shape.object({
  id: shape.id,
  name: shape.string,
  email: shape.nullable(shape.string),
  phone: shape.nullable(shape.string),
  hasLogin: shape.boolean,
  childNames: shape.array(shape.string),
});
export type GuardianSummary = Infer<typeof guardianSummaryShape>;

const childSummaryShape = shape.object({
  id: shape.id,
  name: shape.string,
  birthDate: shape.nullable(shape.date),
  groupNames: shape.array(shape.string),
});
export type ChildSummary = Infer<typeof childSummaryShape>;

const childSearchResultShape = shape.object({
  id: shape.id,
  name: shape.string,
  primaryGuardianId: shape.id,
  guardianName: shape.string,
  groupNames: shape.array(shape.string),
});
export type ChildSearchResult = Infer<typeof childSearchResultShape>;

export const familiesRoutes = {
  searchGuardians: defineRoute({
    method: 'GET',
    path: '/api/guardians',
    summary: "Search guardians by name, e-mail, phone or a child's name",
    access: ['admin'],
    input: searchInput,
    output: shape.page(guardianSummaryShape),
  }),
  searchChildren: defineRoute({
    method: 'GET',
    path: '/api/children',
    summary: "Search children by name or by their primary guardian's details",
    access: ['admin'],
    input: searchInput,
    output: shape.page(childSearchResultShape),
  }),
  listOwnChildren: defineRoute({
    method: 'GET',
    path: '/api/own-children',
    summary: "List the guardian's children",
    access: ['guardian'],
    output: shape.array(childSummaryShape),
  }),
  addOwnChild: defineRoute({
    method: 'POST',
    path: '/api/own-children',
    summary: 'Add a child whose primary guardian is the caller',
    access: ['guardian'],
    input: childInput,
    output: createdShape,
  }),
};
