// "Only me" in the simulation. A word typed in private is a secret until its writer shares an entry that shows it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { hasBegun } from '../../../core/visits/states.js';
import { addEntry, editEntry } from '../../../lib/sync/operations/entries.js';
import { addQuestion } from '../../../lib/sync/operations/questions.js';
import { onOne, typeInto, typeWord, wordsIn } from './typing.js';

const isOwn = (entry, { phone }) => entry.authorId === phone.user.id;

const writeSecret = onOne('visit', hasBegun, (turn, { id: visitId }) => {
  const { phone, ledger } = turn;
  const place = { id: randomUUID(), visitId };
  const text = typeWord(turn, place);
  ledger.secrets.add(text);
  ledger.entries.set(place.id, { visitId, phone });
  return phone.write(addEntry, { ...place, kind: 'note', text, private: true });
});

const turnLock = onOne('entry', isOwn, ({ phone, ledger }, entry) => {
  if (entry.private)
    wordsIn(entry).forEach((word) => ledger.secrets.delete(word));
  const { id, visitId } = entry;
  return phone.write(editEntry, { id, visitId, private: !entry.private });
});

function keepQuestion(turn) {
  const id = randomUUID();
  const text = typeWord(turn, { id });
  turn.ledger.secrets.add(text);
  return turn.phone.write(addQuestion, { id, text });
}

export const PRIVATE_MOVES = [
  writeSecret,
  writeSecret,
  turnLock,
  turnLock,
  keepQuestion,
  onOne(
    'entry',
    (entry) => entry.private,
    (turn, { id, visitId }) => typeInto(turn, { type: 'entry', id, visitId })
  ),
  onOne('question', Boolean, (turn, { id }) =>
    typeInto(turn, { type: 'question', id })
  ),
];

/** A parent's `network` that notes each secret in any reply, as it arrives. */
export const overheard = (ledger, network) => (request, send) =>
  network(request, async () => {
    const reply = await send();
    const words = wordsIn(reply.data ?? '');
    ledger.leaks.push(...words.filter((word) => ledger.secrets.has(word)));
    return reply;
  });

export const checkSecrets = ({ leaks }) =>
  assert.deepEqual(leaks, [], 'no parent is ever sent a secret');
