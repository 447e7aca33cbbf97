import { sendRequest } from '../httpClient.js';

export const fetchSources = () => sendRequest('GET', '/desk/sources');
export const createSource = (body) => sendRequest('POST', '/desk/sources', { body });
export const updateSource = (id, body) => sendRequest('PUT', `/desk/sources/${id}`, { body });
export const deleteSource = (id) => sendRequest('DELETE', `/desk/sources/${id}`);
export const checkSource = (id) => sendRequest('POST', `/desk/sources/${id}/check`);
