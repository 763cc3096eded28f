import { HEADERS, type Role } from '@attendance/contract';
import { CompiledQuery, sql } from 'kysely';
import pg from 'pg';
import { ensurePreviewAudited } from '../audit';
import type { Database } from '../db/database';
import { ApiError, requireFound } from '../errors';
import { hashToken } from '../secrets';
import type { Services } from '../services';
import { toLocalDate } from '../timeZone';
import { createUnauthenticatedError, type Credentials } from './credentials';
import type { SchoolScope } from './schoolScope';

const COMMIT = CompiledQuery.raw('commit');

interface Member {
  /** The membership id. `groups.teacherId` and `attendance.markedBy` refer to it. */
  id: string;
  userId: string;
  role: Role;
  /** Set when `role` is 'guardian'. */
  guardianId: string | null;
  /** In a preview, `role` and `guardianId` are the guardian's; `id` and `userId` stay the admin's. */
  isPreview: boolean;
}

export interface MemberScope extends SchoolScope {
  member: Member;
}

interface ScopeRow {
  userId: string;
  role: Role;
  guardianId: string | null;
  schoolId: string | null;
  schoolName: string;
  timeZone: string;
  isTrialExpired: boolean;
}

export function requireGuardianId({ member }: MemberScope): string {
  return requireFound(member.guardianId, 'Guardian');
}

async function beginTransaction(
  db: Database,
  credentials: Credentials,
  isReadOnly: boolean,
  now: Date,
): Promise<ScopeRow> {
  // One message saves a round trip but cannot carry parameters. The literals are a hex digest,
  // a validated UUID and a timestamp.
  const { accessToken, membershipId } = credentials;
  const literals = [hashToken(accessToken), membershipId, now.toISOString()].map((value) =>
    value === null ? 'null' : pg.escapeLiteral(value),
  );
  const { rows } = await db.executeQuery<ScopeRow>(
    CompiledQuery.raw(
      `begin read ${isReadOnly ? 'only' : 'write'}; select * from enter_member_scope(${literals.join()})`,
    ),
  );
  if (!rows[0]) {
    throw createUnauthenticatedError();
  }
  return rows[0];
}

async function resolvePreviewMember(db: Database, member: Member, guardianId: string): Promise<Member> {
  if (member.role !== 'admin') {
    throw new ApiError('forbidden', 'A preview requires the admin role');
  }
  const guardian = await db
    .selectFrom('guardians')
    .select('id')
    .where('id', '=', guardianId)
    .executeTakeFirst();
  return { ...member, role: 'guardian', guardianId: requireFound(guardian, 'Guardian').id, isPreview: true };
}

/** Authenticates `credentials` and runs `action` in a transaction scoped to the member's school. */
export function runAsMember<Result>(
  { unscopedDb, clock, settings, signalBuffer }: Services,
  credentials: Credentials,
  { isReadOnly }: { isReadOnly: boolean },
  action: (scope: MemberScope) => Promise<Result>,
): Promise<Result> {
  const { membershipId, previewGuardianId } = credentials;
  const now = clock.now();
  const pendingSignals: string[] = [];
  return unscopedDb.connection().execute(async (db) => {
    try {
      const row = await beginTransaction(db, credentials, isReadOnly || previewGuardianId !== null, now);
      if (membershipId === null || row.schoolId === null) {
        throw new ApiError(
          'membership_ended',
          `Header ${HEADERS.membershipId} must name a current membership of the user`,
        );
      }
      const school = {
        id: row.schoolId,
        name: row.schoolName,
        timeZone: row.timeZone,
        isTrialExpired: row.isTrialExpired,
      };
      const caller = {
        id: membershipId,
        userId: row.userId,
        role: row.role,
        guardianId: row.guardianId,
        isPreview: false,
      };
      const member = previewGuardianId ? await resolvePreviewMember(db, caller, previewGuardianId) : caller;
      const result = await action({
        db,
        school,
        member,
        now,
        today: toLocalDate(now, school.timeZone),
        settings,
        pendingSignals,
      });
      await db.executeQuery(COMMIT);
      signalBuffer.add(pendingSignals);
      if (previewGuardianId) {
        await ensurePreviewAudited(
          db,
          { schoolId: school.id, userId: row.userId, guardianId: previewGuardianId },
          now,
        );
      }
      return result;
    } catch (error) {
      await sql`rollback`.execute(db);
      throw error;
    }
  });
}
