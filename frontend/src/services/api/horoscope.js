import { sendRequest } from '../httpClient.js';

export const fetchTodayReadings = () => sendRequest('GET', '/horoscope/today');
export const fetchCompatibilityOverrides = () => sendRequest('GET', '/compatibility/overrides');
