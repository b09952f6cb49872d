import { PARENT_TONES } from '@/constants/Palette';
import { parentIdsIn } from '@/core/family';
import { entriesOf } from '@/core/visits/digest';
import { useRecords } from '@/stores/records';

/** The theme color of an entry's author. Each parent in a visit has their own. */
export const useAuthorTone = ({ authorRole, authorId, visitId }) =>
  useRecords(({ records }) => {
    if (authorRole !== 'parent') return authorRole;
    const place = parentIdsIn(entriesOf(records, visitId)).indexOf(authorId);
    return PARENT_TONES[Math.max(0, place) % PARENT_TONES.length];
  });
