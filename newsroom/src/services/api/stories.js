import { sendRequest, uploadFile } from '../httpClient.js';

export const fetchStories = (query) => sendRequest('GET', '/desk/stories', { query });
export const fetchStory = (id) => sendRequest('GET', `/desk/stories/${encodeURIComponent(id)}`);
export const updateStory = (id, body) => sendRequest('PUT', `/desk/stories/${id}`, { body });
export const withdrawStory = (id) => sendRequest('POST', `/desk/stories/${id}/withdrawal`);
export const deleteStory = (id) => sendRequest('DELETE', `/desk/stories/${id}`);
export const uploadStoryImage = (file) => uploadFile('/media', file);

export const createStory = (body, idempotencyKey) =>
  sendRequest('POST', '/desk/stories', { body, headers: { 'Idempotency-Key': idempotencyKey } });
