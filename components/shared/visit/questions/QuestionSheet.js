import DraftField from '@/components/shared/drafts/DraftField';
import OtherVersions from '@/components/shared/drafts/OtherVersions';
import Button from '@/components/ui/controls/Button';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { DRAFTS } from '@/constants/StoredKeys';
import { questionForm } from '@/core/schemas/questions';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import {
  addQuestion,
  deleteQuestion,
  rewordQuestion,
} from '@/stores/actions/questions';

const SCOPES = [
  { id: 'here', label: 'This college' },
  { id: 'everywhere', label: 'Every visit' },
];

/** Adds a question of the student's own, or rewords or deletes `question`. */
export default function QuestionSheet({ collegeId, question, onClose }) {
  async function closeIf(isDone) {
    if (await isDone) onClose();
    return isDone;
  }

  const save = ({ text, scope }) =>
    question
      ? rewordQuestion(question, text)
      : addQuestion({ text, collegeId: scope === 'here' ? collegeId : null });

  const form = useDraftForm(
    question ? DRAFTS.question(question.id) : DRAFTS.newQuestion(collegeId),
    questionForm,
    { text: question?.text ?? '', scope: 'here' },
    (values) => closeIf(save(values)),
    ['scope']
  );

  return (
    <Sheet
      visible
      title={question ? 'Edit question' : 'New question'}
      onClose={onClose}
      footer={<SubmitButton form={form}>Save question</SubmitButton>}
    >
      <DraftField
        form={form}
        name="text"
        label="Question"
        placeholder="Can first-years do research?"
        hint="Only you see your questions."
        multiline
      />
      <OtherVersions type="question" record={question} />
      {question ? (
        <Button
          mode="text"
          icon="delete-outline"
          destructive
          onPress={() => closeIf(deleteQuestion(question))}
        >
          Delete
        </Button>
      ) : (
        <ChipGroup
          label="Ask it at"
          options={SCOPES}
          value={form.values.scope}
          onChange={(scope) => form.setValue('scope', scope)}
        />
      )}
    </Sheet>
  );
}
