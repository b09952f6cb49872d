// A row of each record type and each case of its rule, with the parents who read
// it. `tell` is text that a reply holds only if it holds that row.
import { randomUUID } from 'node:crypto';
import { newContact } from '../../core/contacts.js';
import { asProposal, newRecommendation } from '../../core/family.js';
import { newQuestion } from '../../core/visits/asking.js';
import { newEntry } from '../../core/visits/entries.js';
import { newVisit } from '../../core/visits/states.js';
import { COLLEGE_ID as collegeId } from './visits.js';

const BOTH = ['first', 'second'];

/** `parent` is the first of the student's two. */
export function sampleRows({ student, parent, visit: { id: visitId } }) {
  const at = new Date().toISOString();
  const studentId = student.id;
  const made = (fields) => ({ id: randomUUID(), collegeId, ...fields });
  const entry = (fields) =>
    newEntry(made({ kind: 'photo', ...fields }), {
      visitId,
      author: student.user,
      at,
    });
  const plan = (notes) =>
    newVisit(made({ state: 'planned', notes }), { studentId, at });
  const proposal = (proposalState) => ({
    ...asProposal(plan(`a ${proposalState} proposal`), parent.user),
    proposalState,
  });

  return [
    [
      'listEntry',
      { userId: studentId, collegeId: 'sample-07', status: 'love' },
      'sample-07',
      BOTH,
    ],
    [
      'category',
      { id: randomUUID(), label: 'my category', createdAt: at },
      'my category',
      BOTH,
    ],
    [
      'weight',
      { category: 'dining', enabled: true, weight: 9 },
      '"weight":9',
      BOTH,
    ],
    ['visit', plan('a plan of mine'), 'a plan of mine', BOTH],
    ['visit', proposal('accepted'), 'a accepted proposal', BOTH],
    ['visit', proposal('pending'), 'a pending proposal', ['first']],
    ['visit', proposal('declined'), 'a declined proposal', ['first']],
    ['entry', entry({ text: 'for everyone' }), 'for everyone', BOTH],
    ['entry', entry({ text: 'only me', private: true }), 'only me', []],
    [
      'question',
      newQuestion(made({ text: 'my question' }), { at }),
      'my question',
      [],
    ],
    ['noteSettings', { startsPrivate: true }, 'startsPrivate', []],
    ['rating', { visitId, category: 'housing', stars: 2 }, '"stars":2', BOTH],
    [
      'unseen',
      { visitId, category: 'safety' },
      '"category":"safety","updatedAt"',
      BOTH,
    ],
    [
      'reflection',
      { visitId, questionId: 'worry', answer: 'my answer' },
      'my answer',
      [],
    ],
    [
      'contact',
      newContact(made({ name: 'my contact' }), { userId: studentId, at }),
      'my contact',
      [],
    ],
    [
      'recommendation',
      newRecommendation(made({ studentId, note: 'have a look' }), {
        parent: parent.user,
        at,
      }),
      'have a look',
      ['first'],
    ],
    ['aboutMe', { sat: 1370 }, '"sat":1370', BOTH],
    [
      'price',
      { collegeId, source: 'offer', cost: 61234, grants: 0, loans: 0 },
      '"cost":61234',
      BOTH,
    ],
    [
      'parentWeight',
      {
        linkId: randomUUID(),
        studentId,
        parentId: parent.id,
        parentName: 'who weighs',
        category: 'value',
        enabled: true,
        weight: 8,
      },
      'who weighs',
      ['first'],
    ],
  ].map(([type, record, tell, readers]) => ({ type, record, tell, readers }));
}
