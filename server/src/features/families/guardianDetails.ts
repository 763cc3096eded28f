import type { GuardianChoice, GuardianInput } from '@attendance/contract';
import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { Guardians } from '../../core/db/schema.generated';
import { ApiError, requireFound } from '../../core/errors';
import { createGuardians } from './createRecords';

/** Returns the id of the chosen guardian, creating the record if the choice describes a new one. */
export async function resolveGuardianChoice(
  scope: SchoolScope,
  { id, name, email, phone }: GuardianChoice,
): Promise<string> {
  if (id !== null) {
    return id;
  }
  const [createdId] = await createGuardians(scope, [
    { name: requireFound(name, 'Guardian name'), email, phone },
  ]);
  return requireFound(createdId, 'Guardian');
}

export async function updateGuardian(
  { db }: SchoolScope,
  guardian: Selectable<Guardians>,
  input: GuardianInput,
): Promise<void> {
  if (guardian.archivedAt !== null) {
    throw new ApiError('family_is_archived', `Guardian ${guardian.id} is archived`);
  }
  if (guardian.userId !== null && input.email !== guardian.email) {
    throw new ApiError('guardian_has_login', 'The email of a guardian with a login follows their account');
  }
  await db.updateTable('guardians').set(input).where('id', '=', guardian.id).execute();
}
