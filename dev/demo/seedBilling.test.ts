import { expect, test } from 'vitest';
import { startTestServer } from '../../test/support/testServer';
import { seedDemoSchool } from './seedDemoSchool';

const server = await startTestServer();

test.each([
  ['2027-03-01', '00:05'],
  ['2027-08-31', '23:55'],
])('a demo created on %s at %s gives its guardian one open charge of 200 PLN', async (date, time) => {
  server.clock.setWarsawTime(date, time);

  const { guardian } = await seedDemoSchool(server.services, `${date}.example.com`);

  expect(await server.call(guardian, 'getOwnBilling')).toMatchObject({
    balance: { balance: -20_000 },
    openCharges: [{ amount: 20_000, paidAmount: 0 }],
  });
});
