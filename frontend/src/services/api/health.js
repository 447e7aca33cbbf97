import { sendRequest } from '../httpClient.js';

export const fetchHealth = () => sendRequest('GET', '/health');
