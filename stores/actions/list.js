import { INTEREST_BY_ID } from '@/core/interest';
import { fileCollege } from '@/lib/sync/operations/list';
import { useRecords, write } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';

export const setInterest = (collegeId, status) =>
  write(fileCollege, { collegeId, status });

function describeMove(name, from, to) {
  if (!to) return `Removed ${name}`;
  return `${from ? 'Moved' : 'Saved'} to ${INTEREST_BY_ID[to].label}`;
}

/** Files a college under `status`, or with null removes it, and offers Undo. */
export async function refile({ id: collegeId, name }, status) {
  const previous =
    useRecords.getState().records.listEntry[collegeId]?.status ?? null;
  if (status === previous) return;
  // First, or the Undo on screen would for a moment be that of the move before.
  showToast(describeMove(name, previous, status), {
    label: 'Undo',
    onPress: () => setInterest(collegeId, previous),
  });
  await setInterest(collegeId, status);
}
