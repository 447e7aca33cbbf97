import { sendRequest } from '../httpClient.js';

export const fetchPosts = (query) => sendRequest('GET', '/desk/posts', { query });
export const fetchWaitingCount = () => sendRequest('GET', '/desk/posts/waiting-count');
export const postDecision = ({ id, ...body }) =>
  sendRequest('POST', `/desk/posts/${id}/decision`, { body });

export const fetchWords = () => sendRequest('GET', '/desk/words');
export const addWord = (body) => sendRequest('POST', '/desk/words', { body });
export const deleteWord = (id) => sendRequest('DELETE', `/desk/words/${id}`);

export const fetchMembers = (query) => sendRequest('GET', '/desk/members', { query });
export const updateMember = ({ id, ...body }) =>
  sendRequest('PATCH', `/desk/members/${id}`, { body });
