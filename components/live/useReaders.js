import { listInWords } from '@/core/words';
import { useCanEdit } from '@/hooks/account/useUser';
import { useChosenLink, useLinks } from '@/hooks/family/useLinks';

/** Who else reads an entry that is not private, in words, or null if nobody does. */
export function useReaders() {
  const isStudent = useCanEdit();
  const { isLoaded, active } = useLinks();
  const student = useChosenLink()?.studentName ?? 'Your student';
  if (!isStudent) return `${student} and any other linked parent`;
  // After a launch with no signal, the links are not known.
  if (!isLoaded) return 'Any linked parent';
  return listInWords(active.map(({ parentName }) => parentName)) || null;
}
