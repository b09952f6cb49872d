// What stands beside a score or its stars, and never enters it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { inCurrentShape } from '../../../core/catalogue/blank.js';
import { CATEGORIES, withDefaultWeights } from '../../../core/categories.js';
import { layOutRadar } from '../../../core/compare/radar.js';
import { packMajorCodes } from '../../../core/majors/offered.js';
import { NOTHING_ABOUT_ME } from '../../../core/profile/aboutMe.js';
import { categoryFacts } from '../../../core/ranking/categoryFacts.js';
import { isHalfRated, ratingGaps } from '../../../core/ranking/gaps.js';
import {
  categoryForm,
  deletionText,
} from '../../../core/ranking/ownCategories.js';
import { rankColleges } from '../../../core/ranking/rank.js';
import {
  hasUnsavedDraft,
  starsAcrossVisits,
} from '../../../core/ranking/reflection.js';
import { rankingAsCsv, rankingAsText } from '../../../core/ranking/share.js';
import { tallyColleges } from '../../../core/ranking/tally.js';
import { spokenFit } from '../../../core/ranking/wording.js';
import { visitPartId } from '../../../core/records.js';
import { strongestNote } from '../../../core/visits/digest.js';
import {
  anyVisits,
  anyWeights,
  EVERY_CATEGORY,
  holds,
} from '../../support/rankingProperties.js';
import { recordsOf } from '../../support/rankingRecords.js';

const tally = (records) => tallyColleges(records, (name) => ({ name }));

function addCon(records, visitId, fields) {
  const id = String(Object.keys(records.entry).length);
  const note = { id, visitId, kind: 'note', tag: 'con', dealBreaker: true };
  records.entry[id] = { ...note, ...fields };
}

function markUnseen(records, visitId, category) {
  records.unseen[visitPartId(visitId, category)] = { visitId, category };
}

const twoVisits = () =>
  recordsOf({
    Aspen: {
      visits: [{ ratings: { academics: 4 } }, { ratings: { dining: 2 } }],
    },
  });

test('deal-breakers and “Didn’t see” change no score, place or order', () => {
  const anyMarks = fc.array(
    fc.tuple(fc.nat(), fc.constantFrom(...EVERY_CATEGORY)),
    { minLength: 1 }
  );
  holds(anyVisits, anyVisits, anyWeights, anyMarks, (a, b, weights, marks) => {
    const records = recordsOf({ a: { visits: a }, b: { visits: b } });
    const shown = () =>
      rankColleges(tally(records), weights).rows.map(({ college, ...row }) => [
        college.collegeId,
        row,
      ]);
    const before = shown();
    const visitIds = Object.keys(records.visit);
    for (const [pick, { id }] of marks) {
      const visitId = visitIds[pick % visitIds.length];
      addCon(records, visitId, { category: id });
      markUnseen(records, visitId, id);
    }
    assert.deepEqual(shown(), before);
  });
});

test('a deal-breaker is a marked con, and a share counts only those that aren’t private', () => {
  const records = twoVisits();
  const weights = withDefaultWeights();
  function shown() {
    const { rows, counted } = rankColleges(tally(records), weights);
    const view = { listed: rows, counted, weights, order: null };
    const shares = [rankingAsText, rankingAsCsv].map((as) =>
      as(view, () => null)
    );
    return [spokenFit(rows[0], counted), ...shares];
  }
  addCon(records, 'Aspen-0', { tag: 'pro' });
  addCon(records, 'Aspen-0', { dealBreaker: false });
  assert.doesNotMatch(shown().join(), /deal/i);

  addCon(records, 'Aspen-0', { private: true });
  assert.match(shown()[0], /has a deal-breaker$/);
  assert.doesNotMatch(shown().slice(1).join(), /deal/i);

  addCon(records, 'Aspen-1');
  const [spoken, text, csv] = shown();
  assert.match(spoken, /has 2 deal-breakers$/);
  assert.match(text, /Aspen: 60 \(2 of 7 rated, a deal-breaker\)/);
  assert.match(csv, /,Deal-breakers\r\n.*,1$/);
});

test('a deal-breaker is its visit’s worst con', () => {
  const con = { kind: 'note', tag: 'con', text: 'A long walk to every class' };
  const marked = { ...con, text: 'No clinic', dealBreaker: true };
  assert.equal(strongestNote([con, marked, con], [], 'con'), marked);
});

test('what wasn’t seen is not asked for again until the next visit', () => {
  const records = twoVisits();
  markUnseen(records, 'Aspen-0', 'housing');
  markUnseen(records, 'Aspen-1', 'location');
  const gaps = ratingGaps(tally(records), ['dining', 'housing', 'location']);
  assert.deepEqual(
    gaps.map(({ category }) => category),
    ['housing']
  );
});

test('a visit is half rated until it, or a later one, answers every category', () => {
  const records = twoVisits();
  const halfRated = (categories) =>
    Object.values(records.visit).map((visit) =>
      isHalfRated(records, visit, categories)
    );
  assert.deepEqual(halfRated(['academics', 'dining']), [false, true]);
  assert.deepEqual(halfRated(['housing']), [false, false]);
  markUnseen(records, 'Aspen-1', 'academics');
  assert.deepEqual(halfRated(['academics', 'dining']), [false, false]);
});

test('a draft is unsaved only while Save would change something', () => {
  const isUnsaved = (ratings) =>
    hasUnsavedDraft(twoVisits(), 'Aspen-0', { ratings });
  assert.equal(isUnsaved({ housing: 0, startedFrom: { housing: null } }), true);
  assert.equal(
    isUnsaved({ academics: 4, startedFrom: { academics: null } }),
    false
  );
  assert.equal(
    isUnsaved({ deleted: 4, startedFrom: { deleted: null } }),
    false
  );
});

test('a revisit gives the average that will count', () => {
  const records = twoVisits();
  const across = (stars) =>
    starsAcrossVisits(records, records.visit['Aspen-1'], 'academics', stars);
  assert.deepEqual(across(5), {
    others: [{ visit: records.visit['Aspen-0'], stars: 4 }],
    count: 2,
    average: 4.5,
  });
  assert.deepEqual([across(0).count, across(0).average], [1, 4]);
});

test('facts answer the student’s own questions, and say nothing that isn’t known', () => {
  const majorCodes = packMajorCodes({}, [
    { cip: '51.3801', award: 'bachelor' },
  ]);
  const college = inCurrentShape({ lat: 44.46, lon: -93.15, majorCodes });
  const told = {
    zip: '43210',
    majors: ['nursing', 'history'],
    sport: 'rowing',
    budget: 0,
  };
  const factsFor = (aboutMe, price) =>
    CATEGORIES.flatMap(({ id }) =>
      categoryFacts(id, college, {
        aboutMe: { ...NOTHING_ABOUT_ME, ...aboutMe },
        price,
      })
    );
  assert.deepEqual(factsFor({}), []);
  assert.deepEqual(factsFor(told, '$9,000/yr after aid'), [
    'Nursing: offered',
    'History: no recent graduates',
    '602 miles from home, in a straight line',
    'Rowing: not reported',
    '$9,000/yr after aid',
    'Your budget: $0 a year',
  ]);
});

test('a new name can’t repeat one, however it is typed', () => {
  const problem = (label) =>
    categoryForm(EVERY_CATEGORY).safeParse({ label }).error?.issues[0].message;
  assert.equal(problem(' campus  BEAUTY '), 'You already have Campus Beauty.');
  assert.equal(problem('co ops'), 'You already have Co-ops.');
  assert.equal(problem(' '), 'A category’s name can’t be empty.');
  assert.equal(problem('🎺'), undefined);
});

test('deleting says which ratings go, and what stays', () => {
  const entries = ['note', 'photo'].map((kind) => ({
    kind,
    category: 'dining',
  }));
  assert.equal(
    deletionText('dining', tally(twoVisits()), entries),
    'Your ratings in it go for good: Aspen (2 stars). To keep them, switch it off instead. Its 1 note and 1 photo will stay, under no category.'
  );
});

test('no two labels of the radar overlap or leave it, up to sixteen axes', () => {
  const labels = EVERY_CATEGORY.map(({ label }) => label);
  const sizes = [
    fc.integer({ min: 3, max: 16 }),
    fc.integer({ min: 288, max: 688 }),
    fc.constantFrom(1, 1.35, 2),
  ];
  holds(...sizes, (count, width, scale) => {
    const { boxes } = layOutRadar(labels.slice(0, count), width, scale);
    boxes.forEach((a, axis) => {
      assert.ok(a.left > -0.01 && a.left + a.width < width + 0.01);
      for (const b of boxes.slice(0, axis))
        assert.ok(
          Math.abs(a.left - b.left) >= a.width ||
            Math.abs(a.top - b.top) >= a.height
        );
    });
  });
  assert.equal(layOutRadar(labels.slice(0, 11), 358, 1).hasNames, true);
  assert.equal(
    layOutRadar(['A', 'B', 'Entrepreneurship'], 358, 1).hasNames,
    false
  );
});
