import { withDefaultWeights } from '../../core/categories.js';

/** The types of record that `shownWeights` reads. */
export const WEIGHT_TYPES = ['category', 'weight'];

/** A weight for every category, as a reply gives it. Only an own one needs its label. */
export const shownWeights = (records) =>
  withDefaultWeights(records.weight, records.category).map(
    ({ label, ...weight }) =>
      records.category[weight.category] ? { ...weight, label } : weight
  );
