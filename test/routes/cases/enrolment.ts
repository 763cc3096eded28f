import { addDays, type enrolmentRoutes } from '@attendance/contract';
import { buildPublicRequest } from '../../support/enrolment';
import type { RouteCases, Scenario } from '../routeCase';

async function addOtherGroup({ school }: Scenario) {
  return { groupId: (await school.addGroup({ name: 'Jazz' })).id };
}

async function addRequest(scenario: Scenario) {
  const { school, child } = scenario;
  const request = await school.insertRow('enrolmentRequests', {
    ...(await addOtherGroup(scenario)),
    childId: child.id,
    status: 'pending',
    createdAt: school.now,
  });
  return { requestId: request.id };
}

async function addRequestList(scenario: Scenario) {
  return { requestIds: [(await addRequest(scenario)).requestId] };
}

async function buildPlacement(scenario: Scenario) {
  return { childId: scenario.child.id, ...(await addOtherGroup(scenario)) };
}

async function buildMove(scenario: Scenario) {
  const firstDate = addDays(scenario.school.today, 7);
  return { enrolmentId: scenario.enrolment.id, firstDate, ...(await addOtherGroup(scenario)) };
}

function getEnrolmentId({ enrolment }: Scenario) {
  return { enrolmentId: enrolment.id };
}

export const enrolmentCases: RouteCases<typeof enrolmentRoutes> = {
  getPublicEnrolmentForm: {
    target: 'caller',
    buildArgs: ({ school }) => ({ code: school.record.publicCode }),
  },
  sendPublicRequest: {
    target: 'caller',
    buildArgs: ({ school, group }) => buildPublicRequest(school, group.id),
  },
  getEnrolmentCode: { target: 'caller', buildArgs: () => ({}) },
  requestEnrolment: { target: 'object', buildArgs: buildPlacement },
  cancelEnrolmentRequest: { target: 'object', buildArgs: addRequest },
  listEnrolmentRequests: {
    target: 'caller',
    buildArgs: async (scenario) => {
      await addRequest(scenario);
      return { filter: 'open' };
    },
  },
  approveRequest: { target: 'object', buildArgs: addRequest },
  approveRequests: { target: 'object', buildArgs: addRequestList },
  rejectRequests: { target: 'object', buildArgs: addRequestList },
  waitlistRequests: { target: 'object', buildArgs: addRequestList },
  getEnrolmentOptions: {
    target: 'caller',
    buildArgs: async (scenario) => {
      await addRequest(scenario);
      return {};
    },
  },
  getChildEnrolments: { target: 'object', buildArgs: ({ child }) => ({ childId: child.id }) },
  previewFirstCharge: { target: 'object', buildArgs: addOtherGroup },
  placeChild: { target: 'object', buildArgs: buildPlacement },
  previewWithdrawal: { target: 'object', buildArgs: getEnrolmentId },
  withdrawEnrolment: { target: 'object', buildArgs: getEnrolmentId },
  moveEnrolment: { target: 'object', buildArgs: buildMove },
  cancelScheduledMove: {
    target: 'object',
    buildArgs: async (scenario) => {
      const { server, admin, child } = scenario;
      await server.call(admin, 'moveEnrolment', await buildMove(scenario));
      const { enrolments } = await server.call(admin, 'getChildEnrolments', { childId: child.id });
      return { enrolmentId: enrolments.find((enrolment) => enrolment.isScheduledMove)!.id };
    },
  },
  setEnrolmentDiscount: {
    target: 'object',
    buildArgs: (scenario) => ({ ...getEnrolmentId(scenario), discountPercent: 10 }),
  },
};
