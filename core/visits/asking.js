// What there is to ask at a college. An answer is a note: `answerTo` names one of
// the student's own questions without quoting it, and `asked` quotes a suggested one.
import { byCreation } from '../order.js';
import { visitPartId } from '../records.js';
import { foldText } from '../search/normalize.js';
import { versionsOf } from '../textVersions.js';
import { entriesAt } from './digest.js';
import { STILL_TO_LEARN } from './questions.js';
import { arrangeVisits } from './states.js';

const NOTHING_LEFT = /^(no|none|nothing( really| much| else)?|n a|idk)?$/;

/**
 * A whole question record. Without a college, it is for every visit. One made
 * from a line of Reflect keeps that as its `origin`, however it is reworded.
 */
export const newQuestion = (
  { id, collegeId = null, text, origin },
  { at }
) => ({
  id,
  collegeId,
  text,
  ...(origin && { origin }),
  createdAt: at,
});

/** The words of the question that an entry answers, if these records hold them. */
export const questionOf = (records, { asked, answerTo }) =>
  asked ?? records.question[answerTo]?.text;

/** One thing to find out for each line, bullet or question mark. */
const splitUp = (answer) =>
  answer
    .replace(/\?\s+/g, '?\n')
    .split(/[\n•]/)
    .map((line) => line.replace(/^\s*([-–*]|\d+[.)])\s+/, '').trim())
    .filter((line) => !NOTHING_LEFT.test(foldText(line)));

/** What Reflect left open at this college, apart from what is a question already. */
function leftOpen(records, collegeId, questions) {
  const known = new Set(
    questions
      .flatMap(({ text, origin }) => [text, origin ?? text])
      .map(foldText)
  );
  return arrangeVisits(Object.values(records.visit))
    .begun.filter((visit) => visit.collegeId === collegeId)
    .map(({ id }) => records.reflection[visitPartId(id, STILL_TO_LEARN)])
    .flatMap((reflection) => versionsOf(reflection, 'answer'))
    .flatMap(splitUp)
    .filter((text) => !known.has(foldText(text)) && known.add(foldText(text)));
}

/**
 * The questions for a college, each as `{key, source, text, answers}` and its own
 * fields: the student's `own`, what Reflect `leftOpen`, then the `suggested`.
 */
export function questionsAt(records, collegeId, suggested = []) {
  const entries = entriesAt(records, collegeId);
  const own = Object.values(records.question)
    .filter((question) => [null, collegeId].includes(question.collegeId))
    .sort(byCreation);
  const listed = (source, question, answers) => ({
    ...question,
    key: `${source} ${question.id ?? question.text}`,
    source,
    answers: entries.filter(answers),
  });

  return [
    ...own.map((question) =>
      listed('own', question, ({ answerTo }) => answerTo === question.id)
    ),
    ...leftOpen(records, collegeId, own).map((text) =>
      listed('leftOpen', { text }, () => false)
    ),
    ...suggested.map((question) =>
      // Release 0.1.0 stored an answer as a note that begins with its question.
      listed('suggested', question, ({ asked, text }) =>
        (asked ?? text)?.startsWith(question.text)
      )
    ),
  ];
}

/** Whether a question is still to be asked, or was answered only on this visit. */
export const belongsOn = (visitId, { answers }) =>
  answers.every((answer) => answer.visitId === visitId);
