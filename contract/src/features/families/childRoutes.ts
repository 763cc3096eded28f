import { object } from 'yup';
import { field } from '../../core/field';
import { defineRoute } from '../../core/route';
import { createdShape, shape } from '../../core/shape';
import {
  childInput,
  childUpdateInput,
  childWithGuardiansInput,
  guardianLinkInput,
  personSearchInput,
} from './inputs';
import { childProfileShape, childSearchResultShape, childSummaryShape } from './shapes';

export const childRoutes = {
  searchChildren: defineRoute({
    method: 'GET',
    path: '/api/children',
    summary: "Search children by name or by their primary guardian's details",
    access: ['admin'],
    input: personSearchInput,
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
  addChildWithGuardians: defineRoute({
    method: 'POST',
    path: '/api/children',
    summary: 'Add a child with new or existing guardians, invite them and enrol the child',
    access: ['admin'],
    input: childWithGuardiansInput,
    output: createdShape,
  }),
  getChild: defineRoute({
    method: 'GET',
    path: '/api/children/:childId',
    summary: "Get a child's profile",
    access: ['guardian', 'admin'],
    output: childProfileShape,
  }),
  updateChild: defineRoute({
    method: 'PUT',
    path: '/api/children/:childId',
    summary: "Update a child's name, birth date and safety note",
    access: ['guardian', 'admin'],
    input: childUpdateInput,
  }),
  deleteChild: defineRoute({
    method: 'DELETE',
    path: '/api/children/:childId',
    summary: 'Delete a child that nothing refers to; among guardians, only the primary one may',
    access: ['guardian', 'admin'],
  }),
  archiveChild: defineRoute({
    method: 'POST',
    path: '/api/children/:childId/archive',
    summary: 'Archive a child who has no active enrolment or open request',
    access: ['admin'],
  }),
  restoreChild: defineRoute({
    method: 'POST',
    path: '/api/children/:childId/restore',
    summary: 'Restore an archived child',
    access: ['admin'],
  }),
  linkGuardian: defineRoute({
    method: 'POST',
    path: '/api/children/:childId/guardians',
    summary: "Link a new or existing guardian to a child; their credit covers the child's open charges",
    access: ['admin'],
    input: guardianLinkInput,
  }),
  unlinkGuardian: defineRoute({
    method: 'DELETE',
    path: '/api/children/:childId/guardians/:guardianId',
    summary: 'Remove a guardian, other than the primary one, from a child',
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
  setPrimaryGuardian: defineRoute({
    method: 'PUT',
    path: '/api/children/:childId/primary-guardian',
    summary: "Make one of a child's guardians the primary one",
    access: ['admin'],
    input: object({ guardianId: field.id }),
  }),
};
