/*
 * Summaries are kept by column, each as JSON text that is parsed when a field is
 * first read. Launch then pays for the few figures on screen, and not for all.
 */
import { SUMMARY_FIELDS } from './college.js';

const COLLEGE_FIELDS = SUMMARY_FIELDS.filter((field) => field !== 'search');

export const packColumns = (colleges) =>
  Object.fromEntries(
    SUMMARY_FIELDS.map((field) => [
      field,
      JSON.stringify(colleges.map((college) => college[field])),
    ])
  );

/** The summaries in order. Their fields are getters: copy one with `plainSummary`. */
export function openColumns(columns) {
  class Summary {
    constructor(row) {
      this.row = row;
    }
  }
  for (const [field, text] of Object.entries(columns)) {
    let values;
    Object.defineProperty(Summary.prototype, field, {
      get() {
        values ??= JSON.parse(text);
        return values[this.row];
      },
    });
  }
  return JSON.parse(columns.id).map((_, row) => new Summary(row));
}

/** A summary as a plain object, less its search key. */
export const plainSummary = (summary) =>
  Object.fromEntries(COLLEGE_FIELDS.map((field) => [field, summary[field]]));
