import { sendRequest } from '../httpClient.js';

export const fetchStaff = () => sendRequest('GET', '/desk/staff');
export const addStaffMember = (body) => sendRequest('POST', '/desk/staff', { body });
export const changeRole = ({ id, ...body }) => sendRequest('PATCH', `/desk/staff/${id}`, { body });
export const removeStaffMember = (id) => sendRequest('DELETE', `/desk/staff/${id}`);
