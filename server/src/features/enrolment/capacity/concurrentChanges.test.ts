import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEnrolmentScenario } from '../../../../../test/support/enrolment';
import { startTestServer } from '../../../../../test/support/testServer';
import { loadOccupancies } from './occupancy';

const server = await startTestServer();

const CHILD_COUNT = 4;
const ACTION_NAMES = ['request', 'approve', 'reject', 'place', 'withdraw', 'move'] as const;

const actionArbitrary = fc.record({
  name: fc.constantFrom(...ACTION_NAMES),
  childIndex: fc.nat(CHILD_COUNT - 1),
  groupIndex: fc.nat(1),
});
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Two groups of two places, with a request from every child to each. */
async function createContestedGroups() {
  const { school, group, admin, addFamily } = await createEnrolmentScenario(server, { capacity: 2 });
  const groupIds = [group.id, (await school.addGroup({ capacity: 2 })).id];
  const childIds: string[] = [];
  for (let index = 0; index < CHILD_COUNT; index++) {
    const childId = (await addFamily()).child.id;
    await Promise.all(
      groupIds.map((groupId) => server.call(admin, 'requestEnrolment', { childId, groupId })),
    );
    childIds.push(childId);
  }

  /** Returns undefined when the child has nothing that the action applies to. */
  async function sendAction({ name, childIndex, groupIndex }: Action) {
    const target = { childId: childIds[childIndex]!, groupId: groupIds[groupIndex]! };
    const { requests, enrolments } = await server.call(admin, 'getChildEnrolments', target);
    const [request] = requests;
    const [enrolment] = enrolments;
    switch (name) {
      case 'request':
        return server.sendRequest(admin, 'requestEnrolment', target);
      case 'place':
        return server.sendRequest(admin, 'placeChild', target);
      case 'approve':
        return request && server.sendRequest(admin, 'approveRequest', { requestId: request.id });
      case 'reject':
        return request && server.sendRequest(admin, 'rejectRequests', { requestIds: [request.id] });
      case 'withdraw':
        return enrolment && server.sendRequest(admin, 'withdrawEnrolment', { enrolmentId: enrolment.id });
      case 'move':
        return (
          enrolment &&
          server.sendRequest(admin, 'moveEnrolment', {
            ...target,
            enrolmentId: enrolment.id,
            firstDate: school.today,
          })
        );
    }
  }

  return {
    sendAction,
    listOccupancies: async () =>
      (await school.runInScope((scope) => loadOccupancies(scope, groupIds))).values(),
  };
}

test('concurrent changes never overfill a group or lose an offer', { timeout: 60_000 }, async () => {
  const batchesArbitrary = fc.array(fc.array(actionArbitrary, { minLength: 5, maxLength: 5 }), {
    minLength: 6,
    maxLength: 6,
  });
  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const { sendAction, listOccupancies } = await createContestedGroups();
    for (const batch of batches) {
      const responses = await Promise.all(batch.map(sendAction));

      expect(responses.map((response) => response?.statusCode)).not.toContain(500);
      for (const { freeCount, waitingCount, offerCount } of await listOccupancies()) {
        expect(freeCount).toBeGreaterThanOrEqual(0);
        expect(offerCount).toBe(Math.min(freeCount, waitingCount));
      }
    }
  });

  await fc.assert(property, { seed: 20270107, numRuns: 5, endOnFailure: true });
});
