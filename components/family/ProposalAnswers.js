import Button from '@/components/ui/controls/Button';
import { acceptProposal, declineProposal } from '@/stores/actions/family';

/** The student's two answers to a proposed visit, for a row of buttons. */
export default function ProposalAnswers({ visit }) {
  return (
    <>
      <Button compact onPress={() => acceptProposal(visit)}>
        Accept
      </Button>
      <Button mode="outlined" compact onPress={() => declineProposal(visit)}>
        Decline
      </Button>
    </>
  );
}
