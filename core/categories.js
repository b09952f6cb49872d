const DEFAULT_WEIGHT = 5;
export const MAX_WEIGHT = 10;
export const MAX_STARS = 5;

/**
 * What a campus is rated on, in the order shown. Icons are Material Icons.
 * `anchors` say what 1, 3 and 5 stars mean, so that a 4 in March equals a 4 in June.
 */
export const CATEGORIES = [
  {
    id: 'academics',
    label: 'Academics',
    icon: 'school',
    covers: 'Classes, professors and majors',
    anchors: {
      1: 'Not what I want to study',
      3: 'Solid classes in my field',
      5: 'Can’t wait to learn here',
    },
  },
  {
    id: 'campus_beauty',
    label: 'Campus Beauty',
    icon: 'park',
    covers: 'Buildings, grounds and atmosphere',
    anchors: {
      1: 'Drab or run-down',
      3: 'Pleasant in places',
      5: 'I didn’t want to leave',
    },
  },
  {
    id: 'student_life',
    label: 'Student Life',
    icon: 'groups',
    covers: 'People, clubs and weekends',
    anchors: {
      1: 'I’d feel out of place',
      3: 'I’d find my group',
      5: 'These are my people',
    },
  },
  {
    id: 'housing',
    label: 'Housing',
    icon: 'bed',
    covers: 'Dorms, and where you live later',
    anchors: {
      1: 'I’d dread living here',
      3: 'Fine for a year',
      5: 'Feels like home',
    },
  },
  {
    id: 'dining',
    label: 'Dining',
    icon: 'restaurant',
    covers: 'Food, hours and dietary options',
    anchors: {
      1: 'I’d skip meals',
      3: 'Decent, some choice',
      5: 'I’d look forward to it',
    },
  },
  {
    id: 'facilities',
    label: 'Facilities',
    icon: 'domain',
    covers: 'Libraries, labs and the gym',
    anchors: {
      1: 'Dated or crowded',
      3: 'Has what I need',
      5: 'Better than I hoped',
    },
  },
  {
    id: 'location',
    label: 'Location',
    icon: 'place',
    covers: 'Town, weather and the trip home',
    anchors: {
      1: 'Wrong place for me',
      3: 'I could get used to it',
      5: 'Right where I want to be',
    },
  },
  {
    id: 'athletics',
    label: 'Athletics',
    icon: 'sports-soccer',
    optional: true,
    covers: 'Teams to join or cheer for',
    anchors: {
      1: 'Nothing for me',
      3: 'Enough to join in',
      5: 'Just the program I want',
    },
  },
  {
    id: 'safety',
    label: 'Safety',
    icon: 'shield',
    optional: true,
    covers: 'How safe you feel, day and night',
    anchors: {
      1: 'I felt uneasy',
      3: 'Fine with some care',
      5: 'At ease, even at night',
    },
  },
  {
    id: 'value',
    label: 'Value',
    icon: 'savings',
    optional: true,
    covers: 'What you get for the price',
    anchors: {
      1: 'Not worth the price',
      3: 'Fair for the price',
      5: 'Worth every dollar',
    },
  },
  {
    id: 'religion',
    label: 'Religion',
    icon: 'self-improvement',
    optional: true,
    covers: 'Room for your faith, or for none',
    anchors: {
      1: 'At odds with my beliefs',
      3: 'Room for my beliefs',
      5: 'Just the right community',
    },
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
