import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ratingGaps } from '../../../core/ranking/gaps.js';
import {
  reflectionEdits,
  savedReflection,
  starsElsewhere,
} from '../../../core/ranking/reflection.js';
import { tallyColleges } from '../../../core/ranking/tally.js';
import { recordsOf } from '../../support/rankingRecords.js';

const records = recordsOf({
  Aspen: {
    visits: [
      { ratings: { academics: 4, dining: 2 } },
      { ratings: { dining: 3 } },
    ],
  },
  Birch: { visits: [{ ratings: { dining: 5 } }] },
  Cedar: { visits: [{ ratings: { dining: 1 } }] },
  Elm: { status: 'like' },
});
records.visit['Aspen-0'].startedAt = '2026-06-01T15:00:00.000Z';
records.visit['Aspen-1'].startedAt = '2026-03-01T15:00:00.000Z';
records.reflection['Aspen-0:worry'] = { answer: 'The winters' };
const colleges = tallyColleges(records, (name) => ({ name }));

test('a draft sends only what it changes, and clears what it empties', () => {
  const edits = reflectionEdits(savedReflection(records, 'Aspen-0'), {
    ratings: { academics: 4, dining: null, housing: null, location: 5 },
    answers: { worry: '  ', belonging: ' Yes \n', best_moment: '' },
  });
  assert.deepEqual(edits, {
    ratings: { dining: null, housing: null, location: 5 },
    answers: { worry: null, belonging: 'Yes' },
  });
});

test('other colleges’ stars come best first, without the one being rated', () => {
  assert.deepEqual(
    starsElsewhere(colleges, 'Cedar', 'dining').map(({ name, stars }) => [
      name,
      stars,
    ]),
    [
      ['Birch', 5],
      ['Aspen', 2.5],
    ]
  );
});

test('a missing rating goes on the latest visit, and needs one', () => {
  assert.deepEqual(
    ratingGaps(colleges, ['housing', 'dining']).map(
      ({ visitId, category }) => `${visitId} ${category}`
    ),
    ['Aspen-0 housing', 'Birch-0 housing', 'Cedar-0 housing']
  );
});
