import { sendRequest } from '../httpClient.js';

export const fetchOverview = () => sendRequest('GET', '/desk/today');
