import { PLACES } from '@/core/visits/campusPlaces';
import { isDealBreaker } from '@/core/visits/dealBreakers';

/** Each sort of writing has a word and an icon, so that color never stands alone. */
export const ENTRY_LOOKS = {
  pro: { label: 'Pro', icon: 'thumb-up', tone: 'pro' },
  con: { label: 'Con', icon: 'thumb-down', tone: 'con' },
  dealBreaker: { label: 'Deal-breaker', icon: 'report', tone: 'con' },
  neutral: { label: 'Neutral', icon: 'notes', tone: 'muted' },
  impression: { label: 'Impression', icon: 'format-quote', tone: 'primary' },
  photo: { label: 'Photo', icon: 'photo-camera', tone: 'muted' },
  reflection: { label: 'Reflection', icon: 'lightbulb', tone: 'muted' },
  plan: { label: 'Plan', icon: 'event', tone: 'muted' },
  private: { label: 'Only me', icon: 'lock', tone: 'primary' },
};

/** What a photo can be of, for a ChipGroup. */
export const PLACE_OPTIONS = [
  { id: null, label: 'No place' },
  ...PLACES.map(({ name, icon }) => ({ id: name, label: name, icon })),
];

/** What the text of each kind of entry is called. */
export const TEXT_LABELS = {
  note: 'Note',
  impression: 'Impression',
  photo: 'Caption',
};

export function lookOf(entry) {
  if (isDealBreaker(entry)) return ENTRY_LOOKS.dealBreaker;
  const { kind, tag } = entry;
  return ENTRY_LOOKS[kind === 'note' ? (tag ?? 'neutral') : kind];
}
