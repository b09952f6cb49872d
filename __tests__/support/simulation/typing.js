// Typing in the simulation. Every word is unique, so that each can be looked for at the end.
import { randomUUID } from 'node:crypto';
import { textFieldsOf, visitPartId } from '../../../core/records.js';
import { otherVersionsOf } from '../../../core/textVersions.js';
import { hasBegun } from '../../../core/visits/states.js';
import {
  addContact,
  deleteContact,
  editContact,
} from '../../../lib/sync/operations/contacts.js';
import { editEntry } from '../../../lib/sync/operations/entries.js';
import { editQuestion } from '../../../lib/sync/operations/questions.js';
import { answerQuestions } from '../../../lib/sync/operations/ranking.js';
import { editVisit } from '../../../lib/sync/operations/visits.js';
import { concerns } from '../../../lib/sync/outboxRules.js';
import { COLLEGE_ID } from '../visits.js';

export const wordsIn = (value) => JSON.stringify(value).match(/#\d+/g) ?? [];

/** A move on one record that the phone shows. With none to choose from, it is skipped. */
export const onOne = (type, suits, move) => (turn) => {
  const choices = Object.values(turn.phone.records()[type]).filter((record) =>
    suits(record, turn)
  );
  // Mostly the first few, so that the phones often choose the same one.
  const few = turn.chance(0.7) ? choices.slice(0, 2) : choices;
  return few.length > 0 && move(turn, turn.pick(few));
};

export function typeWord({ ledger, phone }, place) {
  const word = `#${ledger.words.size}`;
  ledger.words.set(word, { place, phone });
  return word;
}

function drop({ ledger }, value) {
  for (const word of wordsIn(value)) ledger.dropped.add(word);
}

const SAVES = {
  entry: (place, text, from) => [
    editEntry,
    { id: place.id, visitId: place.visitId, text, base: { text: from } },
  ],
  visit: ({ id }, notes, from) => [
    editVisit,
    { id, notes, base: { notes: from } },
  ],
  contact: ({ id }, name, from) => [
    editContact,
    { id, name, base: { name: from } },
  ],
  question: ({ id }, text, from) => [
    editQuestion,
    { id, text, base: { text: from } },
  ],
  reflection: ({ visitId }, worry, from) => [
    answerQuestions,
    { visitId, answers: { worry }, base: { worry: from } },
  ],
};

/** Lengthens or rewrites `base`, and saves it. */
function save(turn, place, base) {
  const isRewrite = turn.chance(0.3) || base.length > 60;
  if (isRewrite) drop(turn, base);
  const word = typeWord(turn, place);
  const text = `${isRewrite ? '' : base} ${word}`.trim();
  const shown = turn.phone.records()[place.type][place.id];
  const isShared =
    place.type === 'visit' || (place.type === 'entry' && !shown.private);
  // An old draft saved into a shared entry shares its words too.
  if (isShared) wordsIn(text).forEach((it) => turn.ledger.secrets.delete(it));
  else turn.ledger.secrets.add(word);
  return turn.phone.write(...SAVES[place.type](place, text, base));
}

/** Edits a text now, or leaves a draft of it, or chooses between its versions. */
export function typeInto(turn, place) {
  const { phone, ledger, chance } = turn;
  const record = phone.records()[place.type][place.id];
  const [field] = textFieldsOf(place.type);
  const shown = record?.[field] ?? '';
  const [other] = otherVersionsOf(record, field);
  if (other && chance(0.3)) {
    drop(turn, other);
    return phone.write(...SAVES[place.type](place, shown, other));
  }
  if (chance(0.25)) return ledger.drafts.set(phone, { place, base: shown });
  return save(turn, place, shown);
}

function saveDraft(turn) {
  const { phone, ledger } = turn;
  const draft = ledger.drafts.get(phone);
  if (!draft) return undefined;
  ledger.drafts.delete(phone);
  const { type, id, visitId } = draft.place;
  const records = phone.records();
  const isShown =
    type === 'reflection' ? records.visit[visitId] : records[type][id];
  return isShown && save(turn, draft.place, draft.base);
}

/** Deletes a record, and with it only the words that the phone shows in it. */
export function deleteWords(turn, operation, args) {
  const { phone, ledger } = turn;
  const shown = Object.values(phone.records()).flatMap(Object.values);
  drop(turn, [
    shown.filter(({ id, visitId }) => [id, visitId].includes(args.id)),
    phone
      .outbox()
      .failed.filter((item) => concerns(item, args.id))
      .map(({ text }) => text),
  ]);
  ledger.deleted.add(args.id);
  return phone.write(operation, args);
}

function newContact(turn) {
  const id = randomUUID();
  const name = typeWord(turn, { id });
  return turn.phone.write(addContact, { id, collegeId: COLLEGE_ID, name });
}

const answer = onOne('visit', hasBegun, (turn, { id: visitId }) =>
  typeInto(turn, {
    type: 'reflection',
    id: visitPartId(visitId, 'worry'),
    visitId,
  })
);

export const TYPING_MOVES = [
  answer,
  answer,
  saveDraft,
  saveDraft,
  newContact,
  onOne('visit', Boolean, (turn, { id }) =>
    typeInto(turn, { type: 'visit', id })
  ),
  onOne('contact', Boolean, (turn, { id }) =>
    turn.chance(0.2)
      ? deleteWords(turn, deleteContact, { id })
      : typeInto(turn, { type: 'contact', id })
  ),
];
