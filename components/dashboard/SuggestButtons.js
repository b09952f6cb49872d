import { useState } from 'react';
import CollegePicker from '@/components/shared/college/CollegePicker';
import PlanVisitSheet from '@/components/shared/visit/plans/PlanVisitSheet';
import Button from '@/components/ui/controls/Button';
import { DRAFTS } from '@/constants/StoredKeys';
import { awaitsAnswer } from '@/core/suggestions';
import { useCanEdit } from '@/hooks/account/useUser';
import { useChosenLink } from '@/hooks/family/useLinks';
import { proposeVisit, recommendCollege } from '@/stores/actions/family';
import { showToast } from '@/stores/ui/messages';
import RecommendSheet from './RecommendSheet';
import { useSuggestions } from './useSuggestions';

function ButtonsFor({ link, collegeId: given, ...look }) {
  const [{ kind, collegeId }, setStep] = useState({});
  const { studentId, studentName } = link;
  const close = () => setStep({ collegeId });
  const unanswered = useSuggestions(link).filter(awaitsAnswer);

  function goTo(step) {
    const isRepeat = unanswered.some(
      (sent) => sent.kind === step.kind && sent.collegeId === step.collegeId
    );
    if (!isRepeat) return setStep(step);
    close();
    showToast(
      `${studentName} has yet to answer your ${step.kind} for this college. You can withdraw it on your Dashboard.`
    );
  }

  const sheetFor = (sheetKind, send) => ({
    visible: kind === sheetKind && Boolean(collegeId),
    collegeId,
    draftKey: DRAFTS.suggestion(sheetKind, studentId, collegeId),
    onClose: close,
    async onSave(values) {
      const isSaved = await send({ ...values, studentId, collegeId });
      if (isSaved) {
        close();
        showToast(`${studentName}’s answer will show on your Dashboard`);
      }
      return isSaved;
    },
  });

  return (
    <>
      <Button
        {...look}
        icon="event"
        onPress={() => goTo({ kind: 'proposal', collegeId: given })}
      >
        Propose visit
      </Button>
      <Button
        {...look}
        icon="recommend"
        onPress={() => goTo({ kind: 'recommendation', collegeId: given })}
      >
        Recommend
      </Button>
      <CollegePicker
        visible={Boolean(kind) && !collegeId}
        title="Which college?"
        onPick={({ id }) => goTo({ kind, collegeId: id })}
        onClose={close}
      />
      <PlanVisitSheet
        {...sheetFor('proposal', proposeVisit)}
        title={`Propose a visit to ${studentName}`}
        saveLabel="Send proposal"
      />
      <RecommendSheet
        {...sheetFor('recommendation', recommendCollege)}
        title={`Recommend to ${studentName}`}
      />
    </>
  );
}

function ForChosenStudent(props) {
  const link = useChosenLink();
  // Keyed, so that a sheet open for one student never passes to the next.
  return link ? <ButtonsFor key={link.id} link={link} {...props} /> : null;
}

/**
 * A parent's Propose and Recommend, for a row of buttons. With no `collegeId`
 * each first asks for a college. Anyone not following a student gets neither.
 */
export default function SuggestButtons(props) {
  return useCanEdit() ? null : <ForChosenStudent {...props} />;
}
