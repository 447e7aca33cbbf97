export const SERVER_URL = 'http://localhost:4000';
