import { sendRequest } from '../httpClient.js';

export const fetchRates = (kind) => sendRequest('GET', '/rates', { query: { kind } });
export const fetchRateHistory = (kind) => sendRequest('GET', '/rates/history', { query: { kind } });
