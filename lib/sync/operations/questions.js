import { newQuestion } from '@/core/visits/asking';
import { deletion, recordEdit } from './texts';

/** Takes `{id, text, collegeId?, origin?}`. */
export function addQuestion(fields, context) {
  const question = newQuestion(fields, context);
  const { id, collegeId, text, origin } = question;
  return {
    subject: id,
    collegeId,
    label: 'Question',
    text,
    creates: true,
    request: {
      method: 'POST',
      path: '/questions',
      body: { id, collegeId, text, origin },
    },
    changes: [{ type: 'question', id, record: question }],
  };
}

export function editQuestion({ id, ...fields }, context) {
  const { body, change } = recordEdit('question', id, fields, context);
  return {
    subject: id,
    label: 'Edited question',
    text: fields.text,
    request: { method: 'PATCH', path: `/questions/${id}`, body },
    changes: [change],
  };
}

export const deleteQuestion = ({ id }, context) => ({
  subject: id,
  label: 'Deleted question',
  ...deletion(`/questions/${id}`, [{ type: 'question', id }], context),
});
