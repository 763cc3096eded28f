import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { SchoolScope } from '../../core/access/schoolScope';
import { requireFound } from '../../core/errors';
import { generateCode } from '../../core/secrets';

interface NewGuardian {
  name: string;
  email?: string | null;
  phone?: string | null;
}

interface NewChild {
  name: string;
  birthDate: string | null;
  safetyNote?: string | null;
  primaryGuardianId: string;
  otherGuardianIds?: readonly string[];
}

interface GuardianLink {
  childId: string;
  guardianId: string;
}

/** Ascending, so that ordering by `created_at, id` keeps the order within one insert. */
function generateIds(count: number): string[] {
  return Array.from({ length: count }, () => randomUUID()).sort();
}

/** Creates guardians without a login. Returns the new ids in the order of `guardians`. */
export async function createGuardians(
  { db, now }: SchoolScope,
  guardians: readonly NewGuardian[],
): Promise<string[]> {
  const ids = generateIds(guardians.length);
  await sql`
    insert into guardians (id, name, email, phone, transfer_reference, created_at)
    select *, ${now} from unnest(
      ${ids}::uuid[],
      ${guardians.map((guardian) => guardian.name)}::text[],
      ${guardians.map((guardian) => guardian.email ?? null)}::text[],
      ${guardians.map((guardian) => guardian.phone ?? null)}::text[],
      ${guardians.map(() => generateCode())}::text[]
    )`.execute(db);
  return ids;
}

/** Skips the links that already exist, and returns the number added. */
export async function insertGuardianLinks(
  { db }: SchoolScope,
  links: readonly GuardianLink[],
): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into child_guardians (child_id, guardian_id)
    select * from unnest(
      ${links.map((link) => link.childId)}::uuid[], ${links.map((link) => link.guardianId)}::uuid[]
    )
    on conflict do nothing`.execute(db);
  return Number(numAffectedRows);
}

/** Creates children and links their guardians. Returns the new ids in the order of `newChildren`. */
export async function createChildren(
  scope: SchoolScope,
  newChildren: readonly NewChild[],
): Promise<string[]> {
  const ids = generateIds(newChildren.length);
  const children = newChildren.map((child, index) => ({ id: requireFound(ids[index], 'Id'), ...child }));
  await sql`
    insert into children (id, primary_guardian_id, name, birth_date, safety_note, created_at)
    select *, ${scope.now} from unnest(
      ${ids}::uuid[],
      ${children.map((child) => child.primaryGuardianId)}::uuid[],
      ${children.map((child) => child.name)}::text[],
      ${children.map((child) => child.birthDate)}::date[],
      ${children.map((child) => child.safetyNote ?? null)}::text[]
    )`.execute(scope.db);
  const links = children.flatMap(({ id, primaryGuardianId, otherGuardianIds = [] }) =>
    [primaryGuardianId, ...otherGuardianIds].map((guardianId) => ({ childId: id, guardianId })),
  );
  await insertGuardianLinks(scope, links);
  return ids;
}
