import { similarityKey } from '../../../core/catalogue/college.js';
import { comparedFigures, mediansOf } from '../medians.js';
import { distance, likeness, traitsOf } from './likeness.js';

const MOST_PEERS = 25;
const FEWEST_PEERS = 5;
// In a small group, such as the sample's, the farther half is not alike.
const LARGEST_SHARE_OF_GROUP = 0.5;

export const NO_PEERS = { peerIds: [], peerLikeness: [], peerMedians: null };

function nearest(member, group, count) {
  const found = [];
  for (const other of group) {
    if (other === member) continue;
    const limit = found.length < count ? Infinity : found[count - 1].apart;
    const apart = distance(member.traits, other.traits, limit);
    if (apart >= limit) continue;
    const place = found.findLastIndex((one) => one.apart <= apart) + 1;
    found.splice(place, 0, { other, apart });
    found.length = Math.min(found.length, count);
  }
  return found.map(({ other }) => other);
}

/** Sets each college's peers: open colleges of its level and type, with undergraduates. */
export function addPeers(colleges) {
  const groups = new Map();
  for (const college of colleges) {
    Object.assign(college, NO_PEERS);
    const key = similarityKey(college);
    if (college.closed || !key || !(college.size > 0)) continue;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push({
      college,
      traits: traitsOf(college),
      figures: comparedFigures(college),
    });
  }

  // There are only sixteen such lists, and over a hundred thousand peers.
  const lists = new Map();
  const shared = (list) =>
    lists.get(list.join()) ?? lists.set(list.join(), list).get(list.join());

  for (const group of groups.values()) {
    const share = Math.floor(group.length * LARGEST_SHARE_OF_GROUP);
    const count = Math.max(FEWEST_PEERS, Math.min(MOST_PEERS, share));
    for (const member of group) {
      const peers = nearest(member, group, count);
      Object.assign(member.college, {
        peerIds: peers.map(({ college }) => college.id),
        peerLikeness: peers.map(({ traits }) =>
          shared(likeness(member.traits, traits))
        ),
        peerMedians:
          peers.length < FEWEST_PEERS
            ? null
            : mediansOf(peers.map(({ figures }) => figures)),
      });
    }
  }
}
