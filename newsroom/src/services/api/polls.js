import { sendRequest } from '../httpClient.js';

export const fetchPolls = (cursor) => sendRequest('GET', '/desk/polls', { query: { cursor } });
export const createPoll = (body) => sendRequest('POST', '/desk/polls', { body });
export const updatePoll = (id, body) => sendRequest('PUT', `/desk/polls/${id}`, { body });
export const deletePoll = (id) => sendRequest('DELETE', `/desk/polls/${id}`);
