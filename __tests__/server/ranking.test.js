import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { scoreText } from '../../core/ranking/fitScore.js';
import { weightsOf } from '../support/rankingRecords.js';
import { addRatedVisit, putWeights } from '../support/ratedVisits.js';
import { startServer } from '../support/server.js';
import { addVisit, succeeded } from '../support/visits.js';

const CASES = JSON.parse(
  readFileSync(new URL('../cases/fit-score.json', import.meta.url))
);
const [ALDERBROOK, WRENFIELD, SCIOTO_BEND, BUCKTHORN, NEWARK] = [
  1, 2, 3, 4, 5,
].map((number) => `sample-0${number}`);

const server = await startServer();
after(server.stop);

const rankingOf = (student) =>
  succeeded(student.get(`/students/${student.id}/ranking`));

for (const { about, enabledWeights, visits, expect } of CASES) {
  test(`the server's score: ${about}`, async () => {
    const student = await server.signUp();
    await student.put(`/list/${ALDERBROOK}`, { status: 'like' });
    await putWeights(student, weightsOf(enabledWeights));
    for (const { state, ratings } of visits) {
      await addRatedVisit(student, ALDERBROOK, ratings, { state });
    }
    const { needsWeights, items } = await rankingOf(student);
    assert.equal(scoreText({ needsWeights, ...items[0] }), String(expect));
  });
}

test('lists saved and visited colleges in rank order, without a deleted visit', async () => {
  const student = await server.signUp();
  await student.put(`/list/${ALDERBROOK}`, { status: 'love' });
  await addRatedVisit(student, WRENFIELD, { dining: 4 });
  await addRatedVisit(student, BUCKTHORN, { dining: 4 });
  await addRatedVisit(student, SCIOTO_BEND, { dining: 5 });
  const mistake = await addRatedVisit(student, SCIOTO_BEND, { dining: 1 });
  await addVisit(student, {
    collegeId: NEWARK,
    state: 'planned',
    plannedDate: '2040-03-14',
  });
  await succeeded(student.delete(`/visits/${mistake.id}`));

  assert.deepEqual(await rankingOf(student), {
    needsWeights: false,
    items: [
      { collegeId: SCIOTO_BEND, score: 100 },
      { collegeId: BUCKTHORN, score: 80 },
      { collegeId: WRENFIELD, score: 80 },
      { collegeId: ALDERBROOK, score: null },
    ],
  });
});

test('another student, or a parent with no link, cannot read a ranking', async () => {
  const path = `/students/${(await server.signUp()).id}/ranking`;
  for (const role of ['student', 'parent']) {
    const stranger = await server.signUp({ role });
    assert.equal((await stranger.get(path)).status, 403);
  }
});
