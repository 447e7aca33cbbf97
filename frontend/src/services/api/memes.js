import { sendRequest } from '../httpClient.js';

export const fetchMemes = (cursor) => sendRequest('GET', '/memes', { query: { cursor } });
