// What is being written in a visit. It is kept on the device at every keystroke.
import { DRAFTS } from '@/constants/StoredKeys';
import { alreadySays, bothTexts, textsOf } from '@/core/drafts';
import { noteFrom } from '@/core/visits/campusPlaces';
import { entryTextProblem } from '@/core/visits/entries';
import { keep, useRecords } from '@/stores/records';
import { addEntry, editEntry } from './entries';
import { addPhotos } from './photos';

/**
 * `mode` names the text that the field shows. `category` is that of the tour
 * question that began the note. A caption is for the photo `photoId`.
 */
const BLANK = {
  mode: 'note',
  note: '',
  place: null,
  category: null,
  impression: '',
  caption: '',
  photoId: null,
};
const MODES = ['note', 'impression', 'caption'];
const NO_CAPTION = { mode: 'note', caption: '', photoId: null };

export const selectDraft = (state, visitId) =>
  state.kept[DRAFTS.composer(visitId)] ?? BLANK;

const draftOf = (visitId) => selectDraft(useRecords.getState(), visitId);

export const unsavedWords = (draft) => textsOf(draft, MODES);

export function changeDraft(visitId, fields) {
  const draft = { ...draftOf(visitId), ...fields };
  if (!draft.note) draft.category = null;
  const isBlank = Object.keys(BLANK).every((key) => draft[key] === BLANK[key]);
  keep(DRAFTS.composer(visitId), isBlank ? undefined : draft);
}

/** Why the text in the field cannot be saved, or null if it can. */
export function draftProblem(draft, mode = draft.mode) {
  if (mode === 'caption') return entryTextProblem('photo', draft.caption);
  if (mode === 'impression') return entryTextProblem(mode, draft.impression);
  return entryTextProblem(mode, noteFrom(draft).text);
}

/** Clears the field at once, so that a second tap saves nothing, and refills it on failure. */
async function saveDraft(visitId, mode, cleared, save) {
  const draft = draftOf(visitId);
  if (draftProblem(draft, mode)) return false;
  const saving = save(draft);
  changeDraft(visitId, cleared);
  if (await saving) return true;
  const typedSince = draftOf(visitId)[mode];
  const text = typedSince ? bothTexts(draft[mode], typedSince) : draft[mode];
  changeDraft(visitId, { ...draft, [mode]: text });
  return false;
}

export const saveNote = (visitId, tag) =>
  saveDraft(visitId, 'note', { note: '', place: null }, (draft) =>
    addEntry(visitId, { kind: 'note', tag, ...noteFrom(draft) })
  );

export const saveImpression = (visitId) =>
  saveDraft(visitId, 'impression', { mode: 'note', impression: '' }, (draft) =>
    addEntry(visitId, { kind: 'impression', text: draft.impression.trim() })
  );

/** A caption joins one saved meanwhile. It becomes a note if they don't fit together, or the photo is gone. */
export const saveCaption = (visitId) =>
  saveDraft(visitId, 'caption', NO_CAPTION, ({ photoId, caption }) => {
    const photo = useRecords.getState().records.entry[photoId];
    if (alreadySays(photo?.text, caption)) return true;
    const text = bothTexts(photo?.text, caption);
    return photo && !entryTextProblem('photo', text)
      ? editEntry(photo, { text })
      : addEntry(visitId, { kind: 'note', text: caption.trim() });
  });

/** Begins a note on a place, moving on from a caption if one is open. */
export function choosePlace(visitId, place) {
  if (draftOf(visitId).photoId) saveCaption(visitId);
  changeDraft(visitId, { place });
}

/** Saves the pictures first, and then offers a caption for a single one. */
export async function capturePhotos(visitId, uris) {
  if (draftOf(visitId).photoId) await saveCaption(visitId);
  const before = draftOf(visitId);
  const ids = await addPhotos(visitId, uris);
  // The field must not change under someone who has gone on typing.
  const isFree = draftOf(visitId) === before && !before.photoId;
  if (ids.length === 1 && isFree) {
    changeDraft(visitId, { mode: 'caption', photoId: ids[0] });
  }
  return ids.length > 0;
}

/** Saves whatever was left half-typed, a note as neutral. Resolves to whether nothing is left. */
export async function saveLeftovers(visitId) {
  await saveCaption(visitId);
  await saveImpression(visitId);
  if (draftOf(visitId).note.trim()) await saveNote(visitId, 'neutral');
  else changeDraft(visitId, { note: '', place: null });

  const left = draftOf(visitId);
  const mode = MODES.find((each) => left[each].trim());
  // Text that is too long comes into the field, which says so.
  changeDraft(visitId, { mode: mode ?? 'note' });
  return !mode;
}
