// Links need the server's answer. Suggestions go through the outbox.
import { KEPT } from '@/constants/StoredKeys';
import { newId } from '@/lib/device/newId';
import { queryClient, refreshQueries } from '@/lib/family/queries';
import * as operations from '@/lib/sync/operations/family';
import { requestAllowance } from '@/stores/premium/allowance';
import { keep, workspace, write } from '@/stores/records';
import { askToConfirm, showToast } from '@/stores/ui/messages';

/** Shows a reply at once, without waiting for the list to be read again. */
function showReply(list, change) {
  queryClient.setQueryData([list], (items) => items && change(items));
  refreshQueries();
}

function showLink(link) {
  showReply('links', (links) => [
    ...links.filter(({ id }) => id !== link.id),
    ...(link.state === 'revoked' ? [] : [link]),
  ]);
}

export async function createInvite() {
  const invite = await workspace().api.post('/invites');
  showReply('invites', (invites) => [invite, ...invites]);
}

export const chooseLink = (id) => keep(KEPT.chosenLink, id);

export async function requestLink({ code }) {
  showLink(await workspace().api.post('/links', { code }));
}

async function moveLink({ id }, state) {
  showLink(await workspace().api.patch(`/links/${id}`, { state }));
}

export async function approveLink(link) {
  try {
    await moveLink(link, 'active');
  } catch (error) {
    if (error.code !== 'student_limit') throw error;
    throw new Error(
      `${error.message}. ${link.parentName} has to stop following someone first.`
    );
  }
}

export const declineLink = (link) => moveLink(link, 'revoked');

/** Ends a link once the user has agreed to `question`. */
export async function endLink(link, question) {
  if (!(await askToConfirm({ ...question, destructive: true }))) return;
  await declineLink(link).catch((error) =>
    showToast(`The link has not ended. ${error.message}`)
  );
}

export const proposeVisit = (fields) =>
  write(operations.proposeVisit, { id: newId(), ...fields });

export const recommendCollege = (fields) =>
  write(operations.recommendCollege, { id: newId(), ...fields });

const answerProposal = ({ id }, proposalState) =>
  write(operations.answerProposal, { id, proposalState });

/** An accepted proposal counts as the student's own plan. */
export const acceptProposal = (visit) =>
  requestAllowance('visitPlan') && answerProposal(visit, 'accepted');

export async function declineProposal(visit) {
  if (!(await answerProposal(visit, 'declined'))) return;
  showToast('Proposal declined', {
    label: 'Undo',
    onPress: () => answerProposal(visit, 'pending'),
  });
}

const answerRecommendation = ({ id }, state) =>
  write(operations.answerRecommendation, { id, state });

export async function saveRecommendation(recommendation) {
  if (await answerRecommendation(recommendation, 'saved')) {
    showToast('Saved to your list');
  }
}

export async function dismissRecommendation(recommendation) {
  if (!(await answerRecommendation(recommendation, 'dismissed'))) return;
  showToast('Recommendation dismissed', {
    label: 'Undo',
    onPress: () => answerRecommendation(recommendation, 'new'),
  });
}

const WITHDRAWALS = {
  proposal: operations.withdrawProposal,
  recommendation: operations.withdrawRecommendation,
};

/** Takes one of `suggestionsBy`, and the link that it was sent through. */
export async function withdrawSuggestion({ kind, id, collegeId }, link) {
  const { studentId, studentName } = link;
  const agreed = await askToConfirm({
    title: `Withdraw your ${kind}?`,
    message: `${studentName} will stop being asked to answer it.`,
    confirmLabel: `Withdraw ${kind}`,
    destructive: true,
  });
  if (agreed) await write(WITHDRAWALS[kind], { id, studentId, collegeId });
}
