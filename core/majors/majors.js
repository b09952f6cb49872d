/*
 * A Major is `{id, label, cips}`: what a student means, and the starts of the CIP
 * codes that it covers. Its id is a slug such as `nursing`, or one CIP code.
 */
import { fieldLabel } from '../catalogue/fieldsOfStudy.js';
import { foldText } from '../search/normalize.js';
import { MAJOR_NAMES } from './names.js';

const CIP_CODE = /^\d\d\.\d{4}$/;

/** `51`, `51.3`, `51.38` and so on, up to a whole code. */
export const CIP_START = /^\d\d(\.\d{0,4})?$/;

export const NAMED_MAJORS = MAJOR_NAMES.map(([label, cips]) => ({
  id: foldText(label).replace(/ /g, '-'),
  label,
  cips: cips.split(' '),
}));

const NAMED_BY_ID = new Map(NAMED_MAJORS.map((major) => [major.id, major]));

export const isMajorId = (id) => NAMED_BY_ID.has(id) || CIP_CODE.test(id);

/** The federal title of a six-digit program or a four-digit field. */
export const cipTitle = (cip, meta) =>
  meta?.cipTitles?.[cip] ??
  `${fieldLabel(cip.slice(0, 2)) ?? 'Program'} (${cip})`;

export function majorById(id, meta) {
  if (!CIP_CODE.test(id)) return NAMED_BY_ID.get(id) ?? null;
  return { id, label: cipTitle(id, meta), cips: [id] };
}

/** Every program whose code starts so, whatever its award. */
export const majorOfCip = (start) => ({
  id: start,
  label: start,
  cips: [start],
  isAnyAward: true,
});

export const covers = ({ cips }, cip) =>
  cips.some((start) => cip.startsWith(start));

/** The four-digit field, such as 51.38, by which earnings and debt are reported. */
export const fieldOf = (cip) => cip.slice(0, 5);
