import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  packDetails,
  shardOf,
  toSummary,
  withDetails,
} from '../../../core/catalogue/offlineCopy.js';
import { buildSample } from '../../../server/catalogue/sample/index.js';

const { colleges } = buildSample();

test('a summary and its shard give back the whole college', () => {
  const shards = packDetails(colleges);
  for (const college of colleges) {
    const summary = toSummary(college);
    const shard = JSON.parse(shards[shardOf(college.id)]);
    assert.deepEqual(withDetails(summary, shard), college);
    assert.deepEqual(summary, toSummary(college));
  }
});

test('ids spread evenly over the shards', () => {
  const counts = new Map();
  for (let id = 100_000; id < 500_000; id += 64) {
    const shard = shardOf(String(id));
    counts.set(shard, (counts.get(shard) ?? 0) + 1);
  }
  assert.ok(Math.max(...counts.values()) < 100);
});
