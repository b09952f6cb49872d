// Writes docs/openapi.json from the route schemas: `node scripts/document-api.js`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildApp } from '../server/app.js';
import { readConfig } from '../server/config.js';
import { openServices } from '../server/services.js';
import { ROOT } from './steps.js';

const app = await buildApp(
  await openServices(readConfig({}), { inMemory: true })
);
await app.ready();
const description = JSON.stringify(app.swagger(), null, 2);
writeFileSync(join(ROOT, 'docs/openapi.json'), `${description}\n`);
await app.close();
