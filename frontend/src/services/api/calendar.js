import { sendRequest } from '../httpClient.js';

export const fetchCalendarIndex = () => sendRequest('GET', '/calendar/index');
export const fetchCalendarYear = (year) => sendRequest('GET', `/calendar/years/${year}`);
