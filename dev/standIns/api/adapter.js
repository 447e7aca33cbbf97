// The in-memory API, as an axios adapter that replaces the network.
import { createHandlers } from './handlers.js';
import { NOW } from './time.js';

const compileRoute = (route) => new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

function getStatus(responseBody) {
  if (!responseBody) return 204;
  return responseBody.error ? 400 : 200;
}

export function createInMemoryApi() {
  const handlers = createHandlers();

  return async function handleRequest({ method, url, params: query = {}, data }) {
    const requestLine = `${method.toUpperCase()} ${new URL(url).pathname}`;
    const route = Object.keys(handlers).find((name) => compileRoute(name).test(requestLine));
    if (!route) throw new Error(`The in-memory API has no handler for ${requestLine}.`);

    const responseBody = handlers[route]({
      params: compileRoute(route).exec(requestLine).groups,
      query,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    });
    return {
      status: getStatus(responseBody),
      headers: { date: new Date(NOW).toUTCString() },
      data: structuredClone(responseBody),
    };
  };
}
