import { loadInNode } from '../support/native/node';
import {
  arriveByLink,
  openTab,
  press,
  see,
  type,
} from '../support/native/phoneApp';
import { whileSuspended } from '../support/native/suspension';
import { COLLEGE, RIVAL } from './commonSteps';

const { addNote, addVisit } = loadInNode('../visits.js');

/** A link from outside must not open its screen beneath a sheet. */
export async function followLinkFromSheet() {
  await press('Recommend');
  await type('Search colleges', RIVAL);
  await arriveByLink('/college/sample-02');
  await openTab('Admissions');
  await press('Back');
}

/** What the student does while the parent's phone is pocketed shows on its return. */
export async function joinVisitFromPocket(student) {
  const visit = await whileSuspended(() => addVisit(student));
  await see(`Test student is visiting ${COLLEGE}`);
  await press('Join live visit');
  await whileSuspended(() => addNote(student, visit, { text: 'Missed it' }));
  await see('Missed it');
  await addNote(student, visit, { text: 'Live again' });
  await see('Live again');
  await press('Back');
}
