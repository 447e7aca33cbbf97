import { sendRequest } from '../httpClient.js';

export const fetchSearchResults = (query, signal) =>
  sendRequest('GET', '/search', { query, signal });
