import { router } from 'expo-router';
import { isOverlong } from '@/core/visits/states';
import { askToConfirm } from '@/stores/messages';
import { currentTime, keep } from '@/stores/records';
import { endVisit } from '@/stores/visitActions';

/** Keeps the time at which the student last put off OverlongPrompt. */
export const LATE_END_PUT_OFF = 'lateEndPutOff';

/** Ends a visit if the student agrees, and opens Reflect in place of its screen. */
export async function finishVisit(visit) {
  if (isOverlong(visit, currentTime())) {
    // Brings the prompt back, since "now" is probably not when it ended.
    keep(LATE_END_PUT_OFF, undefined);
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
