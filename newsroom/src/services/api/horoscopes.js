import { sendRequest } from '../httpClient.js';

export const fetchReadings = (date) => sendRequest('GET', `/desk/horoscopes/${date}`);
export const patchReadings = ({ date, ...body }) =>
  sendRequest('PATCH', `/desk/horoscopes/${date}`, { body });
export const fetchOverrides = () => sendRequest('GET', '/compatibility/overrides');
export const putOverride = ({ signA, signB, ...body }) =>
  sendRequest('PUT', `/desk/compatibility/${signA}/${signB}`, { body });
export const deleteOverride = ({ signA, signB }) =>
  sendRequest('DELETE', `/desk/compatibility/${signA}/${signB}`);
