import { sendRequest } from '../httpClient.js';

export const fetchTodayPack = () => sendRequest('GET', '/packs/today');
export const fetchStreak = () => sendRequest('GET', '/streak');
export const putCompletion = (date, completedAt) =>
  sendRequest('PUT', `/packs/${date}/completion`, { body: { completedAt } });
