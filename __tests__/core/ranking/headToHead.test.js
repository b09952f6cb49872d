import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  categoryEdges,
  smallestSwap,
} from '../../../core/ranking/headToHead.js';
import { describeSwap } from '../../../core/ranking/swapWording.js';
import { changeWeight } from '../../../core/ranking/weights.js';
import { changeText } from '../../../core/ranking/wording.js';
import {
  anyVisits,
  anyWeights,
  holds,
  rankingOf,
  ratedOnce,
} from '../../support/rankingProperties.js';
import { weightsOf } from '../../support/rankingRecords.js';

function duelOf(colleges, weights) {
  const { rows, counted } = rankingOf(colleges, weights);
  const [leader, rival] = rows;
  return {
    leader,
    rival,
    counted,
    edges: categoryEdges(leader, rival, counted),
    swap: smallestSwap(leader, [rival], weights),
  };
}

function forAnyPair(check) {
  holds(anyVisits, anyVisits, anyWeights, (first, second, weights) => {
    const colleges = { Aspen: { visits: first }, Birch: { visits: second } };
    fc.pre(rankingOf(colleges, weights).rows.every(({ score }) => score));
    check(duelOf(colleges, weights), colleges, weights);
  });
}

test('names the categories that decide it, and the smallest swap', () => {
  const { leader, edges, swap } = duelOf(
    {
      Aspen: ratedOnce({ academics: 5, dining: 2, housing: 3 }),
      Birch: ratedOnce({ academics: 3, dining: 5, housing: 3 }),
    },
    weightsOf({ academics: 10, dining: 5, housing: 5 })
  );
  assert.equal(leader.college.name, 'Aspen');
  assert.deepEqual(
    edges.map(({ category, tenths }) => [category, tenths]),
    [
      ['academics', 200],
      ['housing', 0],
      ['dining', -150],
    ]
  );
  assert.equal(changeText(swap), 'Raise Dining from 5 to 7');
});

test('no swap is offered against a college that is better at everything', () => {
  const { swap } = duelOf(
    {
      Aspen: ratedOnce({ academics: 5 }),
      Birch: ratedOnce({ academics: 4, dining: 4 }),
    },
    weightsOf({ academics: 1, dining: 5 })
  );
  assert.equal(swap, null);
});

test('a poor rating that the other college lacks counts against, not for', () => {
  const { edges } = duelOf(
    {
      Aspen: ratedOnce({ academics: 5, housing: 5, dining: 2 }),
      Birch: ratedOnce({ academics: 3, housing: 3 }),
    },
    weightsOf({ academics: 5, housing: 5, dining: 5 })
  );
  assert.ok(edges.find(({ category }) => category === 'dining').tenths < 0);
});

test('the edges add up to the exact gap, follow the stars, and mirror', () => {
  const exact = ({ earned, possible }) =>
    (1000 * Number(earned)) / Number(possible);
  forAnyPair(({ leader, rival, counted, edges }) => {
    const sum = edges.reduce((total, { tenths }) => total + tenths, 0);
    const gap = exact(leader) - exact(rival);
    assert.ok(Math.abs(sum - gap) < edges.length / 2 + 0.001);
    const mirrored = categoryEdges(rival, leader, counted);
    for (const { category, tenths, stars } of edges) {
      const other = mirrored.find((edge) => edge.category === category);
      assert.equal(other.tenths + tenths, 0);
      if (stars.includes(null) || tenths === 0) continue;
      assert.equal(Math.sign(tenths), Math.sign(stars[0] - stars[1]));
    }
  });
});

test('with no swap, a tie is not called a lead, and missing ratings are not called settled', () => {
  const textFor = (first, second) => {
    const weights = weightsOf({ academics: 5, dining: 5 });
    const { rows } = rankingOf(
      { Aspen: ratedOnce(first), Birch: ratedOnce(second) },
      weights
    );
    const { change, detail } = describeSwap(rows[0], rows[1], rows, weights);
    assert.equal(change, null);
    return detail;
  };
  const fours = { academics: 4, dining: 4 };
  assert.match(textFor(fours, fours), /^They are tied, .* is moved\.$/);
  assert.match(textFor({ academics: 5 }, fours), /could swap them\.$/);
  assert.equal(
    textFor({ academics: 5, dining: 5 }, fours),
    'Aspen stays ahead wherever any one weight is moved.'
  );
});

test('the swap is real and the smallest, by brute force', () => {
  let swapsSeen = 0;
  forAnyPair(({ rival, swap }, colleges, weights) => {
    const swaps = [];
    for (const entry of weights.filter(({ enabled }) => enabled)) {
      for (let to = 0; to <= 10; to += 1) {
        const { rows } = rankingOf(
          colleges,
          weights.map((other) =>
            other === entry ? { ...entry, weight: to } : other
          )
        );
        if (
          rows[0].college.name === rival.college.name &&
          rows[1].place === 2
        ) {
          swaps.push({ ...entry, to, size: Math.abs(to - entry.weight) });
        }
      }
    }
    if (swaps.length === 0) return assert.equal(swap, null);
    swapsSeen += 1;
    const found = swaps.find(
      ({ category, to }) => category === swap.category && to === swap.to
    );
    assert.equal(found.weight, swap.from);
    assert.equal(found.size, Math.min(...swaps.map(({ size }) => size)));
  });
  assert.ok(swapsSeen > 100);
});

test('what a head to head says is what the student then sees', () => {
  const seen = { swap: 0, tie: 0, breaks: 0, newLeader: 0 };
  const college = anyVisits.map((visits) => ({ visits }));
  const colleges = fc.record({
    Aspen: college,
    Birch: college,
    Cedar: college,
    Elm: college,
  });
  holds(colleges, anyWeights, fc.nat(2), (listed, weights, at) => {
    const before = rankingOf(listed, weights).rows;
    const [leader, rival] = before.slice(at);
    fc.pre(rival.score !== null);
    const { title, detail, change } = describeSwap(
      leader,
      rival,
      before,
      weights
    );
    fc.pre(change);

    const { rows } = rankingOf(
      listed,
      changeWeight(weights, change.category, { weight: change.to })
    );
    const find = (among, row) =>
      among.find((it) => it.college.name === row.college.name);
    const [was, is] = [find(rows, leader), find(rows, rival)];
    const effect = title.split(' ').at(-1);
    seen[effect] += 1;
    assert.equal(effect === 'breaks', leader.place === rival.place);
    if (effect === 'tie') {
      assert.equal(is.place, was.place);
      assert.match(detail, new RegExp(`Both would score ${is.score}\\.`));
    } else {
      assert.ok(is.place < was.place);
      assert.match(detail, new RegExp(`${is.score} to ${was.score}\\.`));
    }
    for (const row of rows.filter((it) => it !== was && it !== is)) {
      const hasRisen = row.place === 1 && find(before, row).place !== 1;
      assert.equal(detail.includes(row.college.name), hasRisen);
      if (hasRisen) seen.newLeader += 1;
    }
  });
  for (const [kind, count] of Object.entries(seen)) assert.ok(count > 0, kind);
});
