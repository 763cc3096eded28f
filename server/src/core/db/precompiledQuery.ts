import type { CompiledQuery } from 'kysely';
import type { MemberScope } from '../access/memberScope';

const MAX_VARIANT_COUNT = 100;

// A symbol throws if a builder computes with it, so a request's value cannot end up in the cached SQL.
const PLACEHOLDERS = {
  now: Symbol('now'),
  schoolId: Symbol('schoolId'),
  schoolName: Symbol('schoolName'),
  membershipId: Symbol('membershipId'),
  userId: Symbol('userId'),
  guardianId: Symbol('guardianId'),
};

function createPlaceholderScope({ db, school, member, today, settings }: MemberScope): MemberScope {
  return {
    db,
    today,
    settings,
    now: PLACEHOLDERS.now,
    school: {
      timeZone: school.timeZone,
      isTrialExpired: school.isTrialExpired,
      id: PLACEHOLDERS.schoolId,
      name: PLACEHOLDERS.schoolName,
    },
    member: {
      role: member.role,
      isPreview: member.isPreview,
      id: PLACEHOLDERS.membershipId,
      userId: PLACEHOLDERS.userId,
      guardianId: member.role === 'guardian' ? PLACEHOLDERS.guardianId : null,
    },
  } as unknown as MemberScope;
}

function mapScopeValues({ now, school, member }: MemberScope): Map<unknown, unknown> {
  return new Map<unknown, unknown>([
    [PLACEHOLDERS.now, now],
    [PLACEHOLDERS.schoolId, school.id],
    [PLACEHOLDERS.schoolName, school.name],
    [PLACEHOLDERS.membershipId, member.id],
    [PLACEHOLDERS.userId, member.userId],
    [PLACEHOLDERS.guardianId, member.guardianId],
  ]);
}

/**
 * For hot routes, where building a large query costs more than running it. `compileQuery` runs once
 * per role, date and time zone. It must use `args`, `now` and the scope's ids only as parameters.
 */
export function definePrecompiledQuery<Args extends (string | number | readonly string[])[], Row>(
  compileQuery: (scope: MemberScope, ...args: Args) => CompiledQuery<Row>,
): (scope: MemberScope, ...args: Args) => Promise<Row[]> {
  const variants = new Map<string, { query: CompiledQuery<Row>; argPlaceholders: symbol[] }>();

  return async (scope, ...args) => {
    const { db, member, school, today } = scope;
    const variantKey = [member.role, member.isPreview, today, school.timeZone, school.isTrialExpired].join();
    let variant = variants.get(variantKey);
    if (!variant) {
      if (variants.size >= MAX_VARIANT_COUNT) {
        variants.clear();
      }
      const argPlaceholders = args.map(() => Symbol('arg'));
      const query = compileQuery(createPlaceholderScope(scope), ...(argPlaceholders as unknown as Args));
      variant = { query, argPlaceholders };
      variants.set(variantKey, variant);
    }

    const values = mapScopeValues(scope);
    variant.argPlaceholders.forEach((placeholder, index) => values.set(placeholder, args[index]));
    const parameters = variant.query.parameters.map((value) =>
      values.has(value) ? values.get(value) : value,
    );
    return (await db.executeQuery<Row>({ ...variant.query, parameters })).rows;
  };
}
