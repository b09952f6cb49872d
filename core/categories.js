const DEFAULT_WEIGHT = 5;
export const MAX_WEIGHT = 10;
export const MAX_STARS = 5;

/** What a campus is rated on, in the order shown. Icons are Material Icons. */
export const CATEGORIES = [
  { id: 'academics', label: 'Academics', icon: 'school' },
  { id: 'campus_beauty', label: 'Campus Beauty', icon: 'park' },
  { id: 'student_life', label: 'Student Life', icon: 'groups' },
  { id: 'housing', label: 'Housing', icon: 'bed' },
  { id: 'dining', label: 'Dining', icon: 'restaurant' },
  { id: 'facilities', label: 'Facilities', icon: 'domain' },
  { id: 'location', label: 'Location', icon: 'place' },
  {
    id: 'athletics',
    label: 'Athletics',
    icon: 'sports-soccer',
    optional: true,
  },
  { id: 'safety', label: 'Safety', icon: 'shield', optional: true },
  { id: 'value', label: 'Value', icon: 'savings', optional: true },
  {
    id: 'religion',
    label: 'Religion',
    icon: 'self-improvement',
    optional: true,
  },
];

export const CATEGORY_IDS = CATEGORIES.map(({ id }) => id);

export const CATEGORY_BY_ID = Object.fromEntries(
  CATEGORIES.map((category) => [category.id, category])
);

/** A weight for every category: the student's own, else the default. */
export function withDefaultWeights(savedByCategory = {}) {
  return CATEGORIES.map(({ id, optional }) => ({
    category: id,
    enabled: savedByCategory[id]?.enabled ?? !optional,
    weight: savedByCategory[id]?.weight ?? DEFAULT_WEIGHT,
  }));
}
