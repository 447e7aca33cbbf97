import { sendRequest } from '../httpClient.js';

export const fetchRateDesk = (query) => sendRequest('GET', '/desk/rates', { query });
export const publishRates = (body) => sendRequest('POST', '/desk/rates', { body });
export const confirmRates = (body) => sendRequest('POST', '/desk/rates/confirmation', { body });
export const decideHeldReading = ({ id, decision }) =>
  sendRequest('POST', `/desk/rates/held/${id}/decision`, { body: { decision } });
