// The member's reaction is shown at once, laid over the cached story until the server answers.
import { create } from 'zustand';
import { putReaction } from '../services/api/stories.js';
import { yieldToEventLoop } from '../utils/eventLoop.js';
import { getMember, requireMember } from './session.js';
import { getCachedStory, setCachedStory } from './stories/storyCache.js';
import { showErrorToast } from './toasts.js';

// Maps a story id to the unconfirmed reaction type, or to null for an unconfirmed removal.
const usePendingReactions = create(() => ({}));

const getPendingType = (storyId) => usePendingReactions.getState()[storyId];

/** Returns the story's `{ reactionCounts, myReaction }` as they will be once `type` is saved. */
function applyReaction({ reactionCounts, myReaction }, type) {
  if (type === undefined || type === myReaction) return { reactionCounts, myReaction };
  const counts = { ...reactionCounts };
  if (myReaction) counts[myReaction] = Math.max(0, counts[myReaction] - 1);
  if (type) counts[type] += 1;
  return { reactionCounts: counts, myReaction: type };
}

// Sends one request at a time per story, so rapid taps cannot reach the server out of order.
async function sendPendingReaction(storyId) {
  const memberId = getMember().id;
  try {
    await yieldToEventLoop();
    let sentType;
    do {
      sentType = getPendingType(storyId);
      const reaction = await putReaction(storyId, sentType);
      if (getMember()?.id !== memberId) return;
      const story = getCachedStory(storyId);
      if (story) setCachedStory(storyId, { ...story, ...reaction });
      // The query cache notifies in a timer. Until then, the card still has the old story.
      await yieldToEventLoop();
    } while (getPendingType(storyId) !== sentType);
  } catch (error) {
    if (error.code === 'not_found') setCachedStory(storyId, null);
    showErrorToast(error);
  } finally {
    usePendingReactions.setState({ [storyId]: undefined });
  }
}

function setReaction(storyId, type) {
  const isSending = getPendingType(storyId) !== undefined;
  usePendingReactions.setState({ [storyId]: type });
  if (!isSending) sendPendingReaction(storyId);
}

function getShownType(storyId) {
  const pendingType = getPendingType(storyId);
  return pendingType === undefined ? getCachedStory(storyId)?.myReaction : pendingType;
}

export function toggleReaction(storyId, type) {
  const isRemoval = getMember() !== null && type === getShownType(storyId);
  requireMember(() => setReaction(storyId, isRemoval ? null : type));
}

/** Returns the `{ reactionCounts, myReaction }` to show for `story`. */
export function useReaction(story) {
  const pendingType = usePendingReactions((pending) => pending[story.id]);
  return applyReaction(story, pendingType);
}
