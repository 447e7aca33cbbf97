import { sendRequest } from '../httpClient.js';

export const fetchBlocks = () => sendRequest('GET', '/blocks');
export const putBlock = (id) => sendRequest('PUT', `/blocks/${id}`);
export const deleteBlock = (id) => sendRequest('DELETE', `/blocks/${id}`);
