import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import {
  anonymiseMatchingTransfers,
  anonymiseTransfers,
  createNameMatcher,
} from '../../features/bankStatements';
import type { FamilyMembers } from './findFamilyMembers';
import { erasedText } from './placeholders';

interface CoGuardian {
  id: string;
  /** The guardian's own name and those of their remaining children. */
  names: string[];
}

/** Includes a remaining guardian's payments for the family's children. */
async function eraseFamilyEntryText(
  scope: SchoolScope,
  { guardians, children }: FamilyMembers,
): Promise<void> {
  const { db } = scope;
  const isFamilyCharge = isAnyId('charges.childId', getIds(children));
  await db
    .updateTable('charges')
    .set({ description: erasedText })
    .where(isFamilyCharge)
    .where('kind', '=', 'single')
    .execute();
  const payments = await db
    .updateTable('payments')
    .set({ note: null, voidReason: null })
    .where(
      sql<boolean>`${isAnyId('guardianId', getIds(guardians))} or id in (
        select payment_id from allocations join charges on charges.id = charge_id where ${isFamilyCharge})`,
    )
    .returning('id')
    .execute();
  await anonymiseTransfers(scope, getIds(guardians), getIds(payments));
}

/** Lists the remaining guardians who share a child with the family, or did until an admin unlinked one. */
async function listCoGuardians(
  { db }: SchoolScope,
  { guardians, children }: FamilyMembers,
): Promise<CoGuardian[]> {
  const { rows } = await sql<CoGuardian>`
    with links as (
      select child_id, guardian_id from child_guardians
      union all
      select child_id, guardian_id from audit_events where action = 'guardian_unlinked'
    )
    select g.id, g.name || array(
      select children.name from children join child_guardians on child_id = children.id
      where guardian_id = g.id and not ${isAnyId('children.id', getIds(children))}) as names
    from guardians g
    where not ${isAnyId('g.id', getIds(guardians))} and g.id in (
      select other.guardian_id from links own join links other using (child_id)
      where ${isAnyId('own.guardianId', getIds(guardians))})`.execute(db);
  return rows;
}

/** Other families' payments are not searched, because the name there may be a namesake's. */
async function eraseCoGuardianMentions(scope: SchoolScope, family: FamilyMembers): Promise<void> {
  const { db } = scope;
  const coGuardians = await listCoGuardians(scope, family);
  const hasErasedName = createNameMatcher(
    [...family.guardians, ...family.children].map(({ name }) => name),
    coGuardians.flatMap(({ names }) => names),
  );
  const payments = await db
    .selectFrom('payments')
    .select(['id', sql<string>`concat_ws(' ', note, void_reason)`.as('text')])
    .where(isAnyId('guardianId', getIds(coGuardians)))
    .execute();
  await db
    .updateTable('payments')
    .set({ note: null, voidReason: null })
    .where(isAnyId('id', getIds(payments.filter(({ text }) => hasErasedName(text)))))
    .execute();
  await anonymiseMatchingTransfers(scope, getIds(coGuardians), hasErasedName);
}

/** Changes no amount, date or status. */
export async function eraseLedgerText(scope: SchoolScope, family: FamilyMembers): Promise<void> {
  await eraseFamilyEntryText(scope, family);
  await eraseCoGuardianMentions(scope, family);
}
