import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinTables } from '../../../server/catalogue/assemble.js';
import { buildCatalogue } from '../../../server/catalogue/build.js';
import { readTables } from '../../../server/catalogue/files/read.js';
import { defineSource } from '../../../server/catalogue/sources.js';
import { federalFolder } from '../../support/federalFiles.js';

test('one definition is enough to read, date and credit a new kind of file', async (t) => {
  const clubs = defineSource({
    id: 'clubs',
    title: 'Clubs',
    signature: ['CLUB'],
    published: /clubs(20\d\d)/,
    hasManyRows: true,
  });
  const names = clubs.each(clubs.text('CLUB'));
  const folder = await federalFolder(t, {
    'clubs2024.csv': 'UNITID,CLUB\n900001,Chess\n900001,Choir\n',
  });

  const [first, second] = joinTables((await readTables(folder)).tables);
  assert.deepEqual([names(first), names(second)], [['Chess', 'Choir'], []]);
  assert.deepEqual((await buildCatalogue(folder)).meta.sources.clubs, {
    source: 'Clubs',
    year: '2024–25',
  });
});
