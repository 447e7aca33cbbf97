import { sendRequest } from '../httpClient.js';

export const fetchWireItems = (cursor) => sendRequest('GET', '/desk/wire', { query: { cursor } });
export const dismissWireItem = (id) => sendRequest('PUT', `/desk/wire/${id}/dismissal`);
export const restoreWireItem = (id) => sendRequest('DELETE', `/desk/wire/${id}/dismissal`);

export const acceptWireItem = ({ id, ...body }) =>
  sendRequest('POST', `/desk/wire/${id}/story`, { body });
