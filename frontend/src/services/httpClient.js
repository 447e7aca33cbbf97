// The one HTTP client: headers, timeout, and a single error type.
import axios from 'axios';
import { platform } from './platform.js';

const REQUEST_TIMEOUT_MS = 20_000;
// A proxy answers with these statuses when the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

/** `code` is the API's error code, or "network" when the server could not be reached. */
class RequestError extends Error {
  constructor({ status, code, message, fields }) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

let hooks;

/**
 * `newHooks`: getDeviceId, getToken, onTokenRejected, onAccountSuspended, onReachabilityChange,
 * onServerTime.
 */
export function configureHttpClient(newHooks) {
  hooks = newHooks;
}

function reportUnreachable(message) {
  hooks.onReachabilityChange(false);
  return new RequestError({ code: 'network', message });
}

/** Returns the response body. Further options, such as `onUploadProgress`, go to axios. */
export async function sendRequest(method, path, { query, body, headers, ...options } = {}) {
  const token = hooks.getToken();
  let response;
  try {
    response = await axios.request({
      method,
      url: `${platform.serverUrl}${path}`,
      params: query,
      data: body,
      headers: {
        'X-Device-Id': hooks.getDeviceId(),
        Authorization: token && `Bearer ${token}`,
        ...headers,
      },
      timeout: REQUEST_TIMEOUT_MS,
      adapter: platform.httpAdapter,
      validateStatus: null,
      ...options,
    });
  } catch (error) {
    throw axios.isCancel(error) ? error : reportUnreachable(error.message);
  }

  const { status, data } = response;
  // A captive portal answers with its own HTML page, which must not be cached as data.
  const isApiResponse = status === 204 || (typeof data === 'object' && data !== null);
  if (!isApiResponse && (status < 400 || GATEWAY_STATUSES.includes(status))) {
    throw reportUnreachable(`${method} ${path} returned status ${status} without JSON.`);
  }

  hooks.onReachabilityChange(true);
  if (status < 400) {
    if (response.headers.date) hooks.onServerTime(Date.parse(response.headers.date));
    return data;
  }
  if (token === hooks.getToken()) {
    if (data.error?.code === 'invalid_token') hooks.onTokenRejected();
    if (data.error?.code === 'account_suspended') hooks.onAccountSuspended();
  }
  throw new RequestError({ status, code: 'unknown', ...data.error });
}
