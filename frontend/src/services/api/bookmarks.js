import { sendRequest } from '../httpClient.js';

export const fetchBookmarks = () => sendRequest('GET', '/bookmarks');
export const patchBookmarks = (changes) =>
  sendRequest('PATCH', '/bookmarks', { body: { changes } });
