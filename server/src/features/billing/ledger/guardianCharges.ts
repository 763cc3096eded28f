import type { SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import type { DB } from '../../../core/db/schema.generated';
import { ApiError } from '../../../core/errors';

/** Selects from the charges of all children linked to the guardian. */
export function selectGuardianCharges(
  { db }: SchoolScope,
  guardianId: string,
): SelectQueryBuilder<DB, 'charges', object> {
  const childIds = db.selectFrom('childGuardians').select('childId').where('guardianId', '=', guardianId);
  return db.selectFrom('charges').where('charges.childId', 'in', childIds);
}

export async function assertGuardianCharges(
  scope: SchoolScope,
  guardianId: string,
  chargeIds: readonly string[],
): Promise<void> {
  const charges = await selectGuardianCharges(scope, guardianId)
    .select('id')
    .where(isAnyId('id', chargeIds))
    .execute();
  if (charges.length < new Set(chargeIds).size) {
    throw new ApiError('not_found', 'Charge not found');
  }
}
