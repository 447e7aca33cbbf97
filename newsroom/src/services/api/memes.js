import { sendRequest, uploadFile } from '../httpClient.js';

export const fetchMemes = (cursor) => sendRequest('GET', '/memes', { query: { cursor } });
export const uploadMemeImage = (file) => uploadFile('/media', file);
export const createMeme = (body) => sendRequest('POST', '/desk/memes', { body });
export const updateMeme = (id, body) => sendRequest('PATCH', `/desk/memes/${id}`, { body });
export const deleteMeme = (id) => sendRequest('DELETE', `/desk/memes/${id}`);
