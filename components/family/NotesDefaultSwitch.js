import SwitchRow from '@/components/ui/controls/SwitchRow';
import {
  selectStartsPrivate,
  setStartsPrivate,
} from '@/stores/actions/entries';
import { useRecords } from '@/stores/records';

export default function NotesDefaultSwitch() {
  return (
    <SwitchRow
      title="Start every note as “Only me”"
      detail="New notes, impressions and photos, on all your devices. You can still share any one."
      value={useRecords(selectStartsPrivate)}
      onChange={setStartsPrivate}
    />
  );
}
