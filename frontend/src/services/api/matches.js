import { sendRequest } from '../httpClient.js';

export const fetchMatches = (cursor) => sendRequest('GET', '/matches', { query: { cursor } });
export const fetchMatch = (id, version) =>
  sendRequest('GET', `/matches/${encodeURIComponent(id)}`, { query: { version } });
