import * as operations from '@/lib/sync/operations/parentWeights';
import { write } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';

export const saveParentWeights = (link, weights) =>
  write(operations.setParentWeights, { link, weights });

export async function removeParentWeights(link) {
  const agreed = await askToConfirm({
    title: 'Remove your weights?',
    message: `You and ${link.studentName} will stop seeing your order.`,
    confirmLabel: 'Remove weights',
    destructive: true,
  });
  if (agreed) await write(operations.removeParentWeights, { link });
}
