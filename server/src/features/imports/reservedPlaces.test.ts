import { describe, expect, test } from 'vitest';
import { createImportScenario, JAN, ZOFIA } from '../../../../test/support/familyImport';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const ZOFIA_ROW = { ...ZOFIA, groupName: 'Balet' };
const JAN_ROW = { ...JAN, groupName: 'Balet' };

describe.each([
  ['offered to a waiting child', { status: 'waitlist', offeredAt: new Date('2027-01-06T12:00:00Z') }],
  ['held for a continuing child', { status: 'pending', isContinuation: true }],
] as const)('the last place, %s,', (_description, request) => {
  async function reservePlaceForZofia() {
    const scenario = await createImportScenario(server);
    const { school } = scenario;
    const group = await school.addGroup({ capacity: 1 });
    const guardian = await school.addGuardianRecord({ name: ZOFIA.guardianName, email: ZOFIA.guardianEmail });
    const child = await school.addChild(guardian.id, { name: ZOFIA.childName });
    await school.insertRow('enrolmentRequests', {
      ...request,
      groupId: group.id,
      childId: child.id,
      createdAt: school.now,
    });
    return scenario;
  }

  test('is not taken without a question', async () => {
    const { previewFile } = await reservePlaceForZofia();

    expect((await previewFile([JAN_ROW])).questions).toMatchObject([{ name: 'fullGroups' }]);
  });

  test.each(['raiseCapacity', 'keepCapacity'] as const)('stays reserved after %s', async (fullGroups) => {
    const { importFile, listRows } = await reservePlaceForZofia();

    await importFile([JAN_ROW], { fullGroups });

    expect(await listRows('enrolmentRequests')).toMatchObject([request]);
  });

  test('goes to that child without a question', async () => {
    const { importFile } = await reservePlaceForZofia();

    expect(await importFile([ZOFIA_ROW])).toMatchObject({ enrolmentCount: 1 });
  });

  test('counts once when the file enrols that child too', async () => {
    const { importFile, listRows } = await reservePlaceForZofia();

    await importFile([ZOFIA_ROW, JAN_ROW], { fullGroups: 'raiseCapacity' });

    expect(await listRows('groups')).toMatchObject([{ capacity: 2 }]);
  });
});
