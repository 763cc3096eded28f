import { addDays, type ApiArgs, type RouteDefinition, type RouteName } from '@attendance/contract';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import type { TestServer } from '../support/testServer';

/** Every name in the scenario contains this, so that a response can be searched for leaked data. */
export const PRIVATE_MARKER = 'Poufne';

/** What a case may use. The benchmark also runs the cases, on the real clock and in large schools. */
export type CaseServer = Pick<TestServer, 'call' | 'db' | 'standIns' | 'readMail'>;

/** Adds a teacher's group, a guardian's enrolled child, and a class today and tomorrow. */
export async function arrangeScenario(server: CaseServer, school: SchoolFixture) {
  const teacher = await school.addTeacher();
  const guardian = await school.addGuardian({ displayName: `Anna ${PRIVATE_MARKER}` });
  const child = await school.addChild(guardian.guardianId, { name: `Zosia ${PRIVATE_MARKER}` });
  const group = await school.addGroup({ teacherId: teacher.membershipId });
  const enrolment = await school.enrolChild(child.id, group.id);
  const startedClass = await school.addClass(group.id, school.today, {
    startTime: '09:30',
    endTime: '10:30',
  });
  const futureClass = await school.addClass(group.id, addDays(school.today, 1));
  const charge = await school.addCharge(child.id, { dueDate: addDays(school.today, -3) });
  return {
    server,
    school,
    admin: school.admin,
    teacher,
    guardian,
    child,
    group,
    enrolment,
    startedClass,
    futureClass,
    charge,
  };
}

export async function createScenario(server: TestServer) {
  return arrangeScenario(server, await server.createSchool());
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

export interface RouteCase<Name extends RouteName = RouteName> {
  /**
   * 'object': the request names an object of the scenario, so every outsider must be refused.
   * 'caller': the request concerns the caller's own data, or carries its own secret. An outsider
   * may succeed, but the response must hold none of the scenario's private data.
   */
  target: 'object' | 'caller';
  /** Arranges whatever else the route needs and returns arguments with which it succeeds. */
  buildArgs: (scenario: Scenario) => ApiArgs<Name> | Promise<ApiArgs<Name>>;
  buildRequestOptions?: (scenario: Scenario) => RouteRequestOptions | Promise<RouteRequestOptions>;
}

interface RouteRequestOptions {
  upload?: Uint8Array;
  headers?: Record<string, string>;
}

export type RouteCases<FeatureRoutes> = { [Name in keyof FeatureRoutes & RouteName]: RouteCase<Name> };

export function getAuthorizedCaller(scenario: Scenario, route: RouteDefinition) {
  return scenario[typeof route.access === 'string' ? 'guardian' : route.access[0]!];
}
