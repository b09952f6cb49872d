import { byCreation } from './order.js';
import { foldText } from './search/normalize.js';

const DEFAULT_WEIGHT = 5;
export const MAX_WEIGHT = 10;
export const MAX_STARS = 5;
/** What a form holds in place of stars for "Didn't see". It is sent as null. */
export const UNSEEN = 0;
export const MAX_OWN_CATEGORIES = 5;
export const MAX_LABEL_LENGTH = 40;

/**
 * What every student rates a campus on, in the order shown. Icons are Material Icons.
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

export const isOwnCategory = (id) => !CATEGORY_IDS.includes(id);

// All different, since a crowded chart has only icons to name its axes.
const OWN_ICONS = ['label', 'flag', 'bookmark', 'push-pin', 'extension'];
const OWN_ANCHORS = {
  1: 'Missing, or not for me',
  3: 'Good enough',
  5: 'Just what I hoped for',
};

/** Whether a reader would take two labels for one name. Emoji fold to nothing. */
export const isSameLabel = (a, b) => (foldText(a) || a) === (foldText(b) || b);

function listCategories(ownById) {
  const all = [...CATEGORIES];
  const isTaken = (name) => all.some(({ label }) => isSameLabel(label, name));
  Object.values(ownById)
    .sort(byCreation)
    .forEach(({ id, label: typed }, index) => {
      // Two devices can add one name offline. Both stay, with their stars.
      let label = typed;
      for (let copy = 2; isTaken(label); copy += 1)
        label = `${typed} (${copy})`;
      const icon = OWN_ICONS[index % OWN_ICONS.length];
      all.push({ id, label, icon, anchors: OWN_ANCHORS, isOwn: true });
    });
  return { all, byId: Object.fromEntries(all.map((it) => [it.id, it])) };
}

const NO_OWN = {};
// Every row on a screen asks at once, so each version of the records is listed once.
const listings = new WeakMap();

/**
 * A student's categories, `{all, byId}`, from their `category` records: the
 * eleven, then their own, oldest first. An unsent note or a draft can name one
 * that is deleted, which `byId` lacks.
 */
export function categoriesWith(ownById = NO_OWN) {
  if (!listings.has(ownById)) listings.set(ownById, listCategories(ownById));
  return listings.get(ownById);
}

/** A `weight` record as it stands until the student changes it. */
export const defaultWeight = (category) => ({
  category,
  enabled: !categoriesWith().byId[category]?.optional,
  weight: DEFAULT_WEIGHT,
});

/** `{category, label, enabled, weight}` for every category: as saved, else the default. */
export function withDefaultWeights(savedByCategory = {}, ownById = NO_OWN) {
  return categoriesWith(ownById).all.map(({ id, label }) => {
    const { enabled, weight } = savedByCategory[id] ?? defaultWeight(id);
    return { category: id, label, enabled, weight };
  });
}
