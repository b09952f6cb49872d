import TextField from '@/components/ui/forms/TextField';
import { STATE_NAMES } from '@/core/usStates';
import { readZip } from '@/core/zips/zips';
import { stateOfZip } from '@/core/zips/zipStates';

const PURPOSE = 'Gives each college’s distance from home.';

/** A TextField for a ZIP code, which names its state once it is whole. */
export default function ZipField(props) {
  const { zip } = readZip(props.value);
  const state = zip && STATE_NAMES[stateOfZip(zip)];
  return (
    <TextField
      label="Home ZIP code"
      placeholder="Five digits"
      hint={state ? `In ${state}. ${PURPOSE}` : PURPOSE}
      inputMode="numeric"
      autoComplete="postal-code"
      maxLength={12}
      {...props}
    />
  );
}
