import { sendRequest } from '../httpClient.js';

export const fetchConfig = () => sendRequest('GET', '/config');
export const postCodeRequest = (address) =>
  sendRequest('POST', '/auth/code', { body: { address } });
export const postSignIn = (body) => sendRequest('POST', '/auth/signin', { body });
export const postSignOut = () => sendRequest('POST', '/auth/signout');
export const fetchAccount = () => sendRequest('GET', '/account');
export const patchAccount = (body) => sendRequest('PATCH', '/account', { body });
export const deleteAccount = () => sendRequest('DELETE', '/account');
