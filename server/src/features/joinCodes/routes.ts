import { DAY_MS, JOIN_CODE_DEFAULTS, routes, type Role } from '@attendance/contract';
import { allowRole, loadGroup } from '../../core/access/objectRules';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { requireFound } from '../../core/errors';
import { implementMemberRoute, implementPublicRoute } from '../../core/http/implementRoute';
import { generateCode } from '../../core/secrets';
import { findJoinCode } from './findJoinCode';
import { listJoinCodes } from './listJoinCodes';
import { createUnrecognisedCodeError } from './redeemJoinCode';

async function loadJoinCode({ db }: SchoolScope, joinCodeId: string): Promise<{ id: string; role: Role }> {
  const query = db.selectFrom('joinCodes').select(['id', 'role']).where('id', '=', joinCodeId);
  return requireFound(await query.executeTakeFirst(), 'Join code');
}

function calculateExpiry(now: Date, validDays: number): Date {
  return new Date(now.getTime() + validDays * DAY_MS);
}

/** The grant itself is attributed to whoever enters the code, so the log also needs who issued it. */
async function auditStaffCode(scope: SchoolScope, role: Role): Promise<void> {
  if (role !== 'guardian') {
    await recordAuditEvent(scope, { action: 'staff_code_issued', role });
  }
}

export const joinCodesRoutes = [
  implementMemberRoute(routes.listJoinCodes, {
    authorize: allowRole,
    handle: (context) => listJoinCodes(context, context.input.offset),
  }),

  implementMemberRoute(routes.createJoinCode, {
    authorize: (context) => (context.input.groupId ? loadGroup(context, context.input.groupId) : undefined),
    handle: async (context) => {
      const { db, now } = context;
      const { role, groupId, validDays, maxUses } = context.input;
      await auditStaffCode(context, role);
      return db
        .insertInto('joinCodes')
        .values({
          code: generateCode(),
          role,
          groupId: role === 'admin' ? null : groupId,
          maxUses: maxUses ?? JOIN_CODE_DEFAULTS[role].maxUses,
          createdAt: now,
          expiresAt: calculateExpiry(now, validDays ?? JOIN_CODE_DEFAULTS[role].validDays),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
    },
  }),

  implementMemberRoute(routes.updateJoinCode, {
    authorize: (context) => loadJoinCode(context, context.params.joinCodeId),
    handle: async (context, { id, role }) => {
      const { db, now } = context;
      const { validDays, maxUses } = context.input;
      await auditStaffCode(context, role);
      await db
        .updateTable('joinCodes')
        .set({
          maxUses: maxUses ?? JOIN_CODE_DEFAULTS[role].maxUses,
          expiresAt: validDays ? calculateExpiry(now, validDays) : undefined,
        })
        .where('id', '=', id)
        .execute();
    },
  }),

  implementMemberRoute(routes.revokeJoinCode, {
    authorize: (context) => loadJoinCode(context, context.params.joinCodeId),
    handle: async ({ db }, { id }) => {
      await db.deleteFrom('joinCodes').where('id', '=', id).execute();
    },
  }),

  implementPublicRoute(routes.previewJoinCode, async ({ input }, { unscopedDb, clock }) => {
    const joinCode = await findJoinCode(unscopedDb, input.code, clock.now());
    if (!joinCode) {
      throw createUnrecognisedCodeError();
    }
    return joinCode;
  }),
];
