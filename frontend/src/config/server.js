/* global process */
// SERVER_HOST is a build setting that babel.config.js inlines. The native release builds fail
// without it; other builds default to a server on the developer's machine.
const serverHost = process.env.SERVER_HOST;

export const SERVER_URL = serverHost ? `https://${serverHost}` : 'http://127.0.0.1:4000';
