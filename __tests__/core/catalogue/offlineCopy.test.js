import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  BLANK_COLLEGE,
  inCurrentShape,
} from '../../../core/catalogue/blank.js';
import { packColumn, readColumn } from '../../../core/catalogue/column.js';
import {
  packDetails,
  shardOf,
  withDetails,
} from '../../../core/catalogue/offlineCopy.js';
import {
  openColumns,
  packColumns,
  plainSummary,
} from '../../../core/catalogue/summaries.js';
import { buildSample } from '../../../server/catalogue/sample/index.js';

const { colleges, meta } = buildSample();

test('a summary and its shard give back the whole college', () => {
  const shards = [...packDetails(colleges)];
  const whole = openColumns(packColumns(colleges)).map((summary) =>
    withDetails(summary, JSON.parse(shards[shardOf(summary.id)]), meta)
  );
  assert.deepEqual(whole, colleges);
});

test('the blank College has exactly the fields that the importer gives', () => {
  assert.deepEqual(colleges.map(inCurrentShape), colleges);
  assert.deepEqual(inCurrentShape({}), BLANK_COLLEGE);
});

test('any number of summaries come back whole and in order', () => {
  const summaries = fc.integer({ min: 0, max: 600 }).map((length) =>
    Array.from({ length }, (_, at) => ({
      ...plainSummary(colleges[at % colleges.length]),
      id: String(at),
    }))
  );
  fc.assert(
    fc.property(summaries, (given) =>
      assert.deepEqual(openColumns(packColumns(given)).map(plainSummary), given)
    ),
    { seed: 1, numRuns: 20 }
  );
});

test('a column is not parsed until one of its fields is read', () => {
  const [first] = openColumns({ ...packColumns(colleges), city: ['not JSON'] });
  assert.equal(first.name, colleges[0].name);
  assert.throws(() => first.city, SyntaxError);
});

test('ids spread evenly over the shards', () => {
  const counts = new Map();
  for (let id = 100_000; id < 500_000; id += 64) {
    const shard = shardOf(String(id));
    counts.set(shard, (counts.get(shard) ?? 0) + 1);
  }
  assert.ok(Math.max(...counts.values()) < 100);
});

test('any run of any values comes back from its packed column', () => {
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(null, true, false, 0, -1.5, '', 'a', 'a^b', '“é”'),
      fc.array(tie('value'), { maxLength: 4 }),
      fc.record({ a: tie('value'), gaps: tie('value') }, { requiredKeys: [] })
    ),
  }));
  const asJson = (given) => JSON.parse(JSON.stringify(given));
  // Drawn from a few, so that they often share a shape.
  const values = fc
    .array(value, { minLength: 1, maxLength: 3 })
    .chain((few) => fc.array(fc.constantFrom(...few)))
    .map(asJson);
  fc.assert(
    fc.property(values, fc.nat(), fc.nat(), (given, ...ends) => {
      const [from, to] = ends
        .map((end) => end % (given.length + 1))
        .sort((a, b) => a - b);
      assert.deepEqual(
        readColumn(asJson(packColumn(given)), from, to),
        given.slice(from, to)
      );
    }),
    { seed: 1, numRuns: 1000 }
  );
});
