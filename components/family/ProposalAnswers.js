import Button from '@/components/ui/Button';
import { acceptProposal, declineProposal } from '@/stores/familyActions';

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
