import assert from 'node:assert/strict';
import { test } from 'node:test';
import { similarityKey } from '../../core/catalogue/college.js';

// Model-labelled: for each college, some that a counselor would name beside it.
const EXPECTED = {
  'Lehigh University': ['Bucknell', 'Villanova', 'Case Western'],
  'Williams College': ['Amherst', 'Bowdoin', 'Middlebury'],
  'Harvard University': ['Yale', 'Stanford'],
  'California Institute of Technology': ['Massachusetts Institute'],
  'Ohio State University-Main Campus': ['University of Wisconsin-Madison'],
  'University of California-Los Angeles': ['University of California-Berkeley'],
  'Spelman College': ['Morehouse', 'Howard'],
  'Smith College': ['Wellesley', 'Mount Holyoke'],
  'Rose-Hulman Institute of Technology': ['Worcester Polytechnic', 'Kettering'],
  'Rhode Island School of Design': [
    'The Cooper Union',
    'California Institute of the Arts',
  ],
  'The Juilliard School': ['Manhattan School of Music'],
  'United States Naval Academy': ['United States Military Academy'],
  'Western Governors University': ['Southern New Hampshire'],
  'Santa Monica College': ['Orange Coast'],
};

export function testPeers({ colleges }) {
  const byId = new Map(colleges.map((college) => [college.id, college]));
  const peersOf = ({ peerIds }) => peerIds.map((id) => byId.get(id));

  test('peers are those that a counselor would name', () => {
    const missed = Object.entries(EXPECTED).flatMap(([name, expected]) => {
      const peers = peersOf(colleges.find((college) => college.name === name));
      return expected
        .filter((start) => !peers.some((peer) => peer.name.startsWith(start)))
        .map((start) => `${name}: ${start}`);
    });
    assert.deepEqual(missed, []);
  });

  test('peers are other open colleges of one kind, and the median is theirs', () => {
    for (const college of colleges.filter(({ peerIds }) => peerIds.length)) {
      const peers = peersOf(college);
      assert.equal(new Set([college, ...peers]).size, peers.length + 1);
      assert.ok(
        peers.every(
          (peer) =>
            !peer.closed && similarityKey(peer) === similarityKey(college)
        )
      );
      if (peers.length !== 25) continue;
      const sizes = peers.map(({ size }) => size).sort((a, b) => a - b);
      assert.equal(college.peerMedians.figures.size.median, sizes[12]);
    }
    const lacking = colleges.filter(
      ({ closed, size, level, peerIds }) =>
        !closed && size > 0 && level === 'four_year' && peerIds.length !== 25
    );
    assert.deepEqual(lacking, []);
  });
}
