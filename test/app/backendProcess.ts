import { once } from 'node:events';
import { seedDemoSchool } from '../../dev/demo/seedDemoSchool';
import { systemClock } from '../../server/src/core/clock';
import { readSettings } from '../../server/src/core/settings/settings';
import { createServer } from '../../server/src/server';
import { createTestEnvironment } from '../support/testEnvironment';

const environment = await createTestEnvironment();
const server = await createServer({ settings: readSettings(environment.variables), clock: systemClock });
await seedDemoSchool(server.services);
await server.start();
process.send!({ url: environment.url });

await once(process, 'disconnect');
await server.close();
await environment.close();
