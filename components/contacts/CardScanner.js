import { useState } from 'react';
import { goBack } from '@/components/frame/goBack';
import CameraCapture from '@/components/shared/camera/CameraCapture';
import Button from '@/components/ui/controls/Button';
import LoadingState from '@/components/ui/feedback/LoadingState';
import { DRAFTS } from '@/constants/StoredKeys';
import { useKeptState } from '@/hooks/records/useKeptState';
import { scanIntoDraft } from '@/stores/actions/contacts';
import { requestAllowance } from '@/stores/premium/allowance';
import NewContactForm from './NewContactForm';

/** Camera, reading, then the form. It opens on the form `byHand`, or to resume a draft. */
export default function CardScanner({ college, byHand }) {
  const [draft] = useKeptState(DRAFTS.newContact(college.id));
  const [step, setStep] = useState(byHand || draft ? 'form' : 'camera');
  const [outcome, setOutcome] = useState(null);

  async function read(uri) {
    // Asked again here, since a link can open the camera directly.
    if (requestAllowance('cardScan')) {
      setStep('reading');
      setOutcome(await scanIntoDraft(college, uri));
    }
    setStep('form');
  }

  if (step === 'reading') return <LoadingState label="Reading the card…" />;
  if (step === 'form') {
    return (
      <NewContactForm
        college={college}
        outcome={outcome}
        onScan={() => requestAllowance('cardScan') && setStep('camera')}
      />
    );
  }

  const showForm = () => setStep('form');
  return (
    <CameraCapture
      hint="Fill the frame with the card."
      fallback={
        <Button mode="outlined" icon="edit" onPress={showForm}>
          Enter details by hand
        </Button>
      }
      onCapture={read}
      onClose={byHand || draft || outcome ? showForm : goBack}
    />
  );
}
