import { sendRequest } from '../httpClient.js';

export const fetchPack = (date) => sendRequest('GET', `/desk/packs/${date}`);
export const putPack = ({ date, storyIds }) =>
  sendRequest('PUT', `/desk/packs/${date}`, { body: { storyIds } });
