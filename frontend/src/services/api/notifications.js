import { sendRequest } from '../httpClient.js';

export const fetchNotifications = () => sendRequest('GET', '/notifications');
export const putDevice = (body) => sendRequest('PUT', '/device', { body });
