/** The stops of a campus tour, each with the category that it speaks to. */
export const PLACES = [
  { name: 'Dorm', category: 'housing', icon: 'bed' },
  { name: 'Dining hall', category: 'dining', icon: 'restaurant' },
  { name: 'Classroom', category: 'academics', icon: 'school' },
  { name: 'Library', category: 'facilities', icon: 'local-library' },
  { name: 'Quad', category: 'campus_beauty', icon: 'park' },
  { name: 'Student center', category: 'student_life', icon: 'groups' },
  { name: 'Lab', category: 'facilities', icon: 'science' },
  { name: 'Gym', category: 'facilities', icon: 'fitness-center' },
  { name: 'Town', category: 'location', icon: 'storefront' },
  { name: 'Stadium', category: 'athletics', icon: 'sports-soccer' },
];

const PLACE_BY_NAME = new Map(PLACES.map((place) => [place.name, place]));

export const isBarePlace = (text) => PLACE_BY_NAME.has(text);

/** The text and category of a note from a place, typed words, or both. */
export function noteFrom({ place: placeName, note, category }) {
  const place = PLACE_BY_NAME.get(placeName);
  return {
    text: [place?.name, note.trim()].filter(Boolean).join(': '),
    category: place?.category ?? category ?? null,
  };
}
