import { router } from 'expo-router';
import { KEPT } from '@/constants/StoredKeys';
import { isOverlong } from '@/core/visits/lateEnd';
import { endVisit } from '@/stores/actions/visits';
import { currentTime, keep } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';

/** Ends a visit if the student agrees, and opens Reflect in place of its screen. */
export async function finishVisit(visit) {
  if (isOverlong(visit, currentTime())) {
    // Brings the prompt back, since "now" is probably not when it ended.
    keep(KEPT.lateEndPutOff, undefined);
    return;
  }
  const agreed = await askToConfirm({
    title: 'End this visit?',
    message:
      'The timer stops, and you rate the campus while it’s fresh. You can still add notes and photos later.',
    confirmLabel: 'End and reflect',
    cancelLabel: 'Keep going',
  });
  if (agreed && (await endVisit(visit))) router.replace(`/reflect/${visit.id}`);
}
