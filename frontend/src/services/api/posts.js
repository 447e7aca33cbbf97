import { sendRequest } from '../httpClient.js';

export const fetchOwnPosts = (cursor) => sendRequest('GET', '/posts/mine', { query: { cursor } });
export const createPost = (body, idempotencyKey) =>
  sendRequest('POST', '/posts', { body, headers: { 'Idempotency-Key': idempotencyKey } });
export const resubmitPost = (id, body) => sendRequest('PUT', `/posts/${id}`, { body });
export const deletePost = (id) => sendRequest('DELETE', `/posts/${id}`);

export const createReport = (body) => sendRequest('POST', '/reports', { body });
export const fetchReportStatus = (postId) =>
  sendRequest('GET', '/reports/mine', { query: { postId } });
