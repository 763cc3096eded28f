import { AUDIT_ACTION_KINDS, routes } from '@attendance/contract';
import type { AuditAction, RouteDefinition, RouteName } from '@attendance/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createScenario, getAuthorizedCaller, type RouteCase } from './routeCase';
import { routeCases } from './routeCases';

// The template holds no data, and a deleted school's log is erased with it.
const EXEMPT_ROUTES: RouteName[] = ['getFamilyImportTemplate', 'deleteSchool'];

const server = await startTestServer();
const routeEntries = (Object.entries(routes) as [RouteName, RouteDefinition][]).filter(
  ([name]) => !EXEMPT_ROUTES.includes(name),
);
const isExport = ({ output, access }: RouteDefinition) => output === 'file' && access !== 'public';

/** Covers every school, because a route may create one or join another. */
async function hashAuditedData() {
  const { rows } = await sql<{ hash: string }>`
    select md5(string_agg(content, ',' order by content)) as hash from (
      select (id, amount, cancelled_at)::text as content from charges
      union all select (id, guardian_id, amount, status, flag)::text from payments where status in ('succeeded', 'voided')
      union all select (id, retired_at)::text from operator_accounts
      union all select (id, role, ended_at)::text from memberships
      union all select enrolments::text from enrolments
      union all select (id, status)::text from enrolment_requests where decided_at is not null
    ) contents`.execute(server.db);
  return rows[0]!.hash;
}

async function runRouteCase(name: RouteName, route: RouteDefinition) {
  const routeCase = routeCases[name] as RouteCase;
  const scenario = await createScenario(server);
  const args = await routeCase.buildArgs(scenario);
  const options = await routeCase.buildRequestOptions?.(scenario);
  await server.db.deleteFrom('auditEvents').execute();
  const initialHash = await hashAuditedData();

  await server.call(getAuthorizedCaller(scenario, route), name, args, options);

  const events = await server.db.selectFrom('auditEvents').select('action').execute();
  return {
    hasChangedAuditedData: (await hashAuditedData()) !== initialHash,
    recordedKinds: events.map(({ action }) => AUDIT_ACTION_KINDS[action as AuditAction]),
  };
}

test.each(routeEntries.filter(([, route]) => route.method !== 'GET' && !isExport(route)))(
  '%s changes no money, role or enrolment without an audit event',
  async (name, route) => {
    expect(await runRouteCase(name, route)).not.toEqual({ hasChangedAuditedData: true, recordedKinds: [] });
  },
);

test.each(routeEntries.filter(([, route]) => isExport(route)))(
  '%s records the export',
  async (name, route) => {
    expect((await runRouteCase(name, route)).recordedKinds).toEqual(['data']);
  },
);
