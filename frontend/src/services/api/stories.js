import { sendRequest } from '../httpClient.js';

export const fetchFeedPage = (query) => sendRequest('GET', '/feed', { query });
export const fetchNewStoryCount = (query) => sendRequest('GET', '/feed/new-count', { query });
export const fetchStoriesByIds = (ids) =>
  sendRequest('GET', '/stories', { query: { ids: ids.join(',') } });
export const fetchStoryStatuses = (ids) =>
  sendRequest('GET', '/story-statuses', { query: { ids: ids.join(',') } });
export const putReaction = (storyId, type) =>
  sendRequest('PUT', `/stories/${storyId}/reaction`, { body: { type } });
