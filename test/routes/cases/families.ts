import type { familiesRoutes } from '@attendance/contract';
import type { RouteCases, Scenario } from '../routeCase';

const childValues = { name: 'Jan Nowak', birthDate: '2020-03-14' };
const emptyChoice = { id: null, name: null, email: null, phone: null };

async function addUnenrolledChild({ school, guardian }: Scenario) {
  return { childId: (await school.addChild(guardian.guardianId)).id };
}

async function addChildlessGuardian({ school }: Scenario) {
  return { guardianId: (await school.addGuardianRecord()).id };
}

async function linkSecondGuardian(scenario: Scenario) {
  const link = { childId: scenario.child.id, ...(await addChildlessGuardian(scenario)) };
  await scenario.school.insertRow('childGuardians', link);
  return link;
}

export const familiesCases: RouteCases<typeof familiesRoutes> = {
  searchChildren: { target: 'caller', buildArgs: () => ({}) },
  listOwnChildren: { target: 'caller', buildArgs: () => ({}) },
  addOwnChild: { target: 'caller', buildArgs: () => childValues },
  addChildWithGuardians: {
    target: 'object',
    buildArgs: ({ guardian }) => ({
      ...childValues,
      guardians: [{ ...emptyChoice, id: guardian.guardianId }],
      sendsInvitations: true,
      issuesFirstCharge: false,
    }),
  },
  getChild: { target: 'object', buildArgs: ({ child }) => ({ childId: child.id }) },
  updateChild: { target: 'object', buildArgs: ({ child }) => ({ ...childValues, childId: child.id }) },
  deleteChild: { target: 'object', buildArgs: addUnenrolledChild },
  archiveChild: { target: 'object', buildArgs: addUnenrolledChild },
  restoreChild: { target: 'object', buildArgs: addUnenrolledChild },
  linkGuardian: {
    target: 'object',
    buildArgs: ({ child }) => ({
      childId: child.id,
      guardian: { ...emptyChoice, name: 'Piotr Nowak' },
      sendsInvitation: false,
    }),
  },
  unlinkGuardian: { target: 'object', buildArgs: linkSecondGuardian },
  setPrimaryGuardian: { target: 'object', buildArgs: linkSecondGuardian },
  listFamilies: { target: 'caller', buildArgs: () => ({}) },
  getFamily: { target: 'object', buildArgs: ({ guardian }) => ({ guardianId: guardian.guardianId }) },
  archiveFamily: { target: 'object', buildArgs: addChildlessGuardian },
  restoreFamily: { target: 'object', buildArgs: addChildlessGuardian },
  searchGuardians: { target: 'caller', buildArgs: () => ({}) },
  updateGuardian: {
    target: 'object',
    buildArgs: ({ guardian }) => ({
      guardianId: guardian.guardianId,
      name: 'Anna Lis',
      email: guardian.email,
    }),
  },
  mergeGuardian: {
    target: 'object',
    buildArgs: async (scenario) => ({
      ...(await addChildlessGuardian(scenario)),
      targetGuardianId: scenario.guardian.guardianId,
    }),
  },
};
