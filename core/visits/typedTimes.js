import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

// Two-digit years are read as those nearest this one.
const MID_CENTURY = new Date(2050, 0, 1);

const tidy = (typed) =>
  typed
    .toLowerCase()
    .replace(/^\s*(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/([ap])\.?m?\.?\s*$/, ' $1m')
    .replace(/[\s,./-]+/g, ' ')
    .trim();

/** Makes a reader that gives the `stored` form, or what was typed if no pattern fits. */
const readerOf = (stored, patterns) => (typed) => {
  const date = patterns
    .map((pattern) => parse(tidy(typed), pattern, MID_CENTURY))
    .find(isValid);
  return date ? format(date, stored) : typed;
};

/** "3/14/27" or "March 14th, 2027" as 2027-03-14. The month comes before the day. */
export const readTypedDay = readerOf('yyyy-MM-dd', [
  'M d yy',
  'M d yyyy',
  'yyyy M d',
  'MMMM d yyyy',
  'd MMMM yyyy',
]);

/** "2:30pm", "2 p.m." or "14:30" as 14:30. */
export const readTypedTime = readerOf('HH:mm', [
  'h:mm a',
  'h mm a',
  'h a',
  'H:mm',
]);
