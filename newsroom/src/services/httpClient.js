// The newsroom's HTTP client. It rejects with an Error that has the API's status, code and fields.
import axios from 'axios';
import { useSessionStore } from './sessionStore.js';

const REQUEST_TIMEOUT_MS = 60_000;
const UNREACHABLE = { code: 'network', message: 'The server cannot be reached. Try again.' };

let clockOffsetMs = 0;

export const getServerTimeMs = () => Date.now() + clockOffsetMs;

export async function sendRequest(method, url, { query, body, headers, ...options } = {}) {
  const { token } = useSessionStore.getState();
  try {
    const response = await axios.request({
      method,
      url,
      params: query,
      data: body,
      headers: { Authorization: token && `Bearer ${token}`, ...headers },
      timeout: REQUEST_TIMEOUT_MS,
      ...options,
    });
    clockOffsetMs = Date.parse(response.headers.date) - Date.now();
    return response.data;
  } catch ({ response }) {
    const details = response?.data?.error ?? UNREACHABLE;
    if (details.code === 'invalid_token' && token === useSessionStore.getState().token) {
      useSessionStore.setState({ token: null });
    }
    throw Object.assign(new Error(), details, { status: response?.status, body: response?.data });
  }
}

/** Posts a File or Blob as the multipart field `file`. */
export function uploadFile(url, file, options) {
  return sendRequest('POST', url, { body: axios.toFormData({ file }), timeout: 0, ...options });
}
