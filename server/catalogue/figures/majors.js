// Graduates come by six-digit program, and earnings and debt by four-digit field.
import { cipTitle, fieldOf } from '../../../core/majors/majors.js';
import { fieldKey } from '../../../core/majors/offered.js';
import { medianOf } from '../../../core/median.js';
import { ascending } from '../../../core/order.js';
import {
  AWARDS,
  CREDENTIALS,
  majorPay,
  majors,
  programTitles,
} from '../sources.js';
import { coded, group } from './readers.js';

/** A parser for a code that a spreadsheet may have robbed of its zeros. */
function codeParser(pattern, example, restore) {
  // Each code is then one string, however many rows have it.
  const known = new Map();
  return (cell) => {
    if (!pattern.test(cell))
      throw new Error(`is not a code such as ${example}`);
    if (!known.has(cell)) known.set(cell, restore(Number(cell)));
    return known.get(cell);
  };
}

const parseProgram = codeParser(/^\d\d?(\.\d{1,4})?$/, '51.3801', (number) =>
  number.toFixed(4).padStart(7, '0')
);
const parseField = codeParser(/^\d{3,4}$/, '5138', (number) =>
  (number / 100).toFixed(2).padStart(5, '0')
);

const programCip = majors.column('CIPCODE', parseProgram);
const listedCips = majors.each(programCip);

const completions = majors.each(
  group({
    cip: programCip,
    award: coded(majors.number('AWLEVEL'), AWARDS),
    graduates: majors.number('CTOTALT'),
  })
);

const publishedFields = majorPay.each(
  group({
    aidId: majorPay.number('OPEID6'),
    cip: majorPay.column('CIPCODE', parseField),
    award: coded(majorPay.number('CREDLEV'), CREDENTIALS),
    earnings: majorPay.number('EARN_MDN_4YR'),
    debt: majorPay.number('DEBT_ALL_STGP_EVAL_MDN'),
  })
);

const titleIn = programTitles.text('CIPTITLE');

/** `meta.cipTitles`: those of the programs that any college lists, and of their fields. */
export function titlesInUse(table, colleges) {
  const cips = [...new Set(colleges.flatMap(listedCips))];
  const codes = [...new Set([...cips, ...cips.map(fieldOf)])].sort();
  return Object.fromEntries(
    codes.flatMap((code) => {
      const title = titleIn({ programTitles: table?.rows.get(code) });
      return title ? [[code, title.replace(/\.$/, '')]] : [];
    })
  );
}

const sharingKey = (field) => `${field.aidId} ${fieldKey(field)}`;

/**
 * Campuses with one federal aid id repeat one figure. `sharedFields` has those
 * figures, and `fieldMedians`, `{[fieldKey]: [earnings, debt]}`, counts each once.
 */
export function surveyFields(colleges) {
  const seen = new Set();
  const sharedFields = new Set();
  const byField = new Map();
  for (const field of colleges.flatMap(publishedFields)) {
    const key = sharingKey(field);
    if (field.aidId !== null && seen.has(key)) {
      sharedFields.add(key);
      continue;
    }
    seen.add(key);
    if (!byField.has(fieldKey(field))) byField.set(fieldKey(field), []);
    byField.get(fieldKey(field)).push(field);
  }
  const medians = [...byField].map(([key, fields]) => [
    key,
    ['earnings', 'debt'].map(
      (name) => medianOf(fields.map((field) => field[name]))?.median ?? null
    ),
  ]);
  return {
    sharedFields,
    fieldMedians: Object.fromEntries(
      medians.filter(([, pair]) => pair.some(Boolean)).sort()
    ),
  };
}

/** `academics.majors`. Certificates of every length are counted as one award. */
export function majorsGiven(rows) {
  const paid = new Map(
    publishedFields(rows).map((field) => [fieldKey(field), field])
  );
  const given = new Map();
  for (const program of completions(rows)) {
    const { cip, award, graduates } = program;
    if (!(graduates > 0)) continue;
    const field = paid.get(fieldKey(program));
    given.set(cip + award, {
      cip,
      title: cipTitle(cip, rows),
      award,
      graduates: graduates + (given.get(cip + award)?.graduates ?? 0),
      earnings: field?.earnings ?? null,
      debt: field?.debt ?? null,
      isShared: Boolean(field) && rows.sharedFields.has(sharingKey(field)),
    });
  }
  return [...given.values()].sort(
    (a, b) =>
      b.graduates - a.graduates || ascending(a.cip + a.award, b.cip + b.award)
  );
}

export function cipsWithoutGraduates(rows) {
  const programs = completions(rows);
  const idle = new Set(programs.map(({ cip }) => cip));
  for (const { cip, graduates } of programs)
    if (graduates > 0) idle.delete(cip);
  return [...idle].sort();
}
