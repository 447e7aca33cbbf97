import { sendRequest } from '../httpClient.js';

const DESK_PATH = '/desk/calendar';

export const fetchCalendarIndex = () => sendRequest('GET', '/calendar/index');
export const fetchCalendarYear = (year) => sendRequest('GET', `/calendar/years/${year}`);

export function saveEvent({ id, ...body }) {
  if (id) return sendRequest('PUT', `${DESK_PATH}/events/${id}`, { body });
  return sendRequest('POST', `${DESK_PATH}/events`, { body });
}

export const deleteEvent = (id) => sendRequest('DELETE', `${DESK_PATH}/events/${id}`);
export const putTithi = ({ bsDate, ...body }) =>
  sendRequest('PUT', `${DESK_PATH}/tithis/${bsDate}`, { body });
export const putDayOffRule = ({ startsOn, ...body }) =>
  sendRequest('PUT', `${DESK_PATH}/days-off/${startsOn}`, { body });
export const deleteDayOffRule = (startsOn) =>
  sendRequest('DELETE', `${DESK_PATH}/days-off/${startsOn}`);
export const putBsYear = ({ year, ...body }) =>
  sendRequest('PUT', `${DESK_PATH}/years/${year}`, { body });
export const deleteBsYear = (year) => sendRequest('DELETE', `${DESK_PATH}/years/${year}`);
