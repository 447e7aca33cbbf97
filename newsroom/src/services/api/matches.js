import { sendRequest } from '../httpClient.js';

// Short, because a request that hangs holds up the balls behind it, and a retry is always safe.
const OPERATION_TIMEOUT_MS = 10_000;

export const fetchMatches = (cursor) => sendRequest('GET', '/matches', { query: { cursor } });
export const fetchScorebook = (id) => sendRequest('GET', `/desk/matches/${id}`);
export const createMatch = (body) => sendRequest('POST', '/desk/matches', { body });
export const updateMatch = (id, body) => sendRequest('PATCH', `/desk/matches/${id}`, { body });
export const deleteMatch = (id) => sendRequest('DELETE', `/desk/matches/${id}`);
export const putSetup = (id, body) => sendRequest('PUT', `/desk/matches/${id}/setup`, { body });

export function sendOperation(id, { action, event, index }) {
  const url = `/desk/matches/${id}/events`;
  const timeout = OPERATION_TIMEOUT_MS;
  if (action === 'add') return sendRequest('POST', url, { query: { index }, body: event, timeout });
  if (action === 'replace')
    return sendRequest('PUT', `${url}/${event.id}`, { body: event, timeout });
  return sendRequest('DELETE', `${url}/${event.id}`, { timeout });
}
