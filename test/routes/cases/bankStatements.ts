import type { bankStatementsRoutes } from '@attendance/contract';
import { buildIngFile } from '../../../dev/fixtures/bankStatementFile';
import { createEntry } from '../../support/statementScenario';
import { PRIVATE_MARKER, type RouteCases, type Scenario } from '../routeCase';

async function addTransfer({ school }: Scenario) {
  const { id } = await school.insertRow('bankTransfers', {
    date: school.today,
    amount: 20_000,
    senderName: `Anna ${PRIVATE_MARKER}`,
    title: 'czesne',
    layout: 'date,amount,senderName,title',
  });
  return { transferId: id };
}

async function buildAssignment(scenario: Scenario) {
  return { ...(await addTransfer(scenario)), guardianId: scenario.guardian.guardianId };
}

async function buildStatementUpload({ server, guardian }: Scenario) {
  const { transferReference } = await server.db
    .selectFrom('guardians')
    .select('transferReference')
    .where('id', '=', guardian.guardianId)
    .executeTakeFirstOrThrow();
  return { upload: buildIngFile([createEntry({ title: transferReference })]) };
}

export const bankStatementsCases: RouteCases<typeof bankStatementsRoutes> = {
  previewStatementImport: {
    target: 'caller',
    buildArgs: () => ({}),
    buildRequestOptions: buildStatementUpload,
  },
  importStatement: { target: 'caller', buildArgs: () => ({}), buildRequestOptions: buildStatementUpload },
  getTransferSummary: { target: 'caller', buildArgs: () => ({}) },
  listTransfers: {
    target: 'caller',
    buildArgs: async (scenario) => {
      await addTransfer(scenario);
      return { view: 'unassigned' as const };
    },
  },
  assignTransfer: { target: 'object', buildArgs: buildAssignment },
  acceptTransferSuggestions: {
    target: 'object',
    buildArgs: async (scenario) => ({ assignments: [await buildAssignment(scenario)] }),
  },
  ignoreTransfer: { target: 'object', buildArgs: addTransfer },
  reopenTransfer: { target: 'object', buildArgs: addTransfer },
};
