import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createWriteScenario, type WriteName } from './writeScenario';

const server = await startTestServer();

const CONTENDING_WRITES: WriteName[][] = [
  ['archiveFormerFamily', 'revokeFormerGuardian', 'runSweeps'],
  ['setSubstitute', 'revokeSubstitute', 'endGroup'],
  ['moveSeries', 'reportAbsenceRange', 'saveMarks', 'createDayOff'],
  ['withdrawChild', 'bookMakeup', 'cancelSlot', 'saveMarks', 'runBilling'],
  ['acceptInvitation', 'approveRequest', 'mergeInvitedGuardian', 'recordPayment', 'revokeGuardian'],
  ['moveChild', 'endGroup', 'runBilling', 'withdrawChild', 'recordPayment'],
];

test.each(CONTENDING_WRITES.map((names) => [names.join(', '), names] as const))(
  'concurrent %s cause no server error',
  async (_title, names) => {
    const { runConcurrently } = await createWriteScenario(server);

    const statuses = await runConcurrently(names);

    expect(statuses.filter((status) => status >= 500)).toEqual([]);
  },
);

const EXCLUSIVE_WRITES: [WriteName, WriteName][] = [
  ['archiveSpareRoom', 'createClassInSpareRoom'],
  ['archiveFormerFamily', 'placeFormerChild'],
  ['archiveFormerFamily', 'requestPlaceForFormerChild'],
];

test.each(EXCLUSIVE_WRITES)(
  'of concurrent %s and %s, exactly one succeeds',
  { repeats: 2 },
  async (...names) => {
    const { runConcurrently } = await createWriteScenario(server);

    const statuses = await runConcurrently(names);

    expect(statuses.filter((status) => status < 300)).toHaveLength(1);
  },
);

test('an approval during a merge leaves no child with the merged guardian', { repeats: 2 }, async () => {
  const { school, runConcurrently } = await createWriteScenario(server);

  await runConcurrently(['approveRequest', 'mergeInvitedGuardian']);

  const childrenOfMergedGuardians = await school.runInScope(({ db }) =>
    db
      .selectFrom('children')
      .innerJoin('guardians', 'guardians.id', 'children.primaryGuardianId')
      .select('children.id')
      .where('guardians.mergedIntoId', 'is not', null)
      .execute(),
  );
  expect(childrenOfMergedGuardians).toEqual([]);
});
