import { sendRequest } from '../httpClient.js';

export const fetchAuditEntries = (query) => sendRequest('GET', '/desk/audit', { query });
export const fetchAuditFilterOptions = () => sendRequest('GET', '/desk/audit/filters');
