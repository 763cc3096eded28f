import { once } from 'node:events';
import { seedDemoSchool } from '../../dev/demo/seedDemoSchool';
import { systemClock } from '../../server/src/core/clock';
import { readSettings } from '../../server/src/core/settings/settings';
import { createServer } from '../../server/src/server';
import { arrangeScreenVisits } from '../support/screenArrangement';
import { createTestEnvironment } from '../support/testEnvironment';

const environment = await createTestEnvironment();
const server = await createServer({ settings: readSettings(environment.variables), clock: systemClock });
await server.start();
const demo = await seedDemoSchool(server.services);
process.send!({ url: environment.url, ...(await arrangeScreenVisits(demo)) });

await once(process, 'disconnect');
await server.close();
await environment.close();
