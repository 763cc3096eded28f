import {
  createIssue,
  MAX_CHILDREN_PER_GUARDIAN,
  normalizeSearchText,
  type ChildInput,
} from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError, createValidationError, requireFound } from '../../core/errors';
import { createChildren } from './createRecords';
import { assertCurrentGuardians } from './currentRecords';

interface ChildWithGuardians extends ChildInput {
  primaryGuardianId: string;
  otherGuardianIds: string[];
}

export function assertPastBirthDate({ today }: SchoolScope, birthDate: string | null): void {
  if (birthDate !== null && birthDate > today) {
    throw createValidationError('birthDate', createIssue('futureDate'));
  }
}

async function assertChildIsNew({ db }: SchoolScope, child: ChildWithGuardians): Promise<void> {
  const siblings = await db
    .selectFrom('children')
    .innerJoin('childGuardians', 'childGuardians.childId', 'children.id')
    .select(['children.name', 'children.birthDate'])
    .where('childGuardians.guardianId', '=', child.primaryGuardianId)
    .where('children.archivedAt', 'is', null)
    .execute();
  const isDuplicate = siblings.some(
    ({ name, birthDate }) =>
      normalizeSearchText(name) === normalizeSearchText(child.name) &&
      (birthDate === null || birthDate === child.birthDate),
  );
  if (isDuplicate) {
    throw new ApiError('child_already_added', 'The guardian has a child with this name and birthDate');
  }
  if (siblings.length >= MAX_CHILDREN_PER_GUARDIAN) {
    throw new ApiError(
      'child_limit_reached',
      `A guardian has at most ${MAX_CHILDREN_PER_GUARDIAN} children`,
      {
        details: { max: MAX_CHILDREN_PER_GUARDIAN },
      },
    );
  }
}

/** Validates and creates one child that a person typed in. Returns the child's id. */
export async function addChild(scope: SchoolScope, child: ChildWithGuardians): Promise<string> {
  assertPastBirthDate(scope, child.birthDate);
  await lockSchool(scope);
  await assertCurrentGuardians(scope, [child.primaryGuardianId, ...child.otherGuardianIds]);
  await assertChildIsNew(scope, child);
  const [childId] = await createChildren(scope, [child]);
  return requireFound(childId, 'Child');
}
