import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startServer } from '../support/server.js';

test('docs/openapi.json is current: run scripts/document-api.js if not', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const written = await readFile(
    new URL('../../docs/openapi.json', import.meta.url)
  );
  const { body } = await (await server.signUp()).get('/openapi.json');
  assert.deepEqual(JSON.parse(written), body);
});
