import { sendRequest } from '../httpClient.js';

export const requestCode = (address) => sendRequest('POST', '/auth/code', { body: { address } });
export const createSession = (body) => sendRequest('POST', '/auth/signin', { body });
export const deleteSession = () => sendRequest('POST', '/auth/signout');
export const fetchAccount = () => sendRequest('GET', '/account');
