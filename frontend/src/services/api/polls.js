import { sendRequest } from '../httpClient.js';

/** Resolves to null on a day without a poll. */
export async function fetchTodayPoll() {
  try {
    return await sendRequest('GET', '/polls/today');
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}

export const fetchClosedPolls = (cursor) => sendRequest('GET', '/polls', { query: { cursor } });
export const postVote = (pollId, optionId) =>
  sendRequest('POST', `/polls/${pollId}/vote`, { body: { optionId } });
