// Sign-in through the API, with codes read from the server's mailbox.
import { createUniqueAddress } from './testServer.js';

/** Requests a code and returns the credential `{ address, code }`. */
export async function requestCredential(server, address = createUniqueAddress()) {
  await server.createGuest().post('/auth/code', { address }).expect(200);
  return { address, code: server.mailbox.messages.at(-1).code };
}

export function postSignIn(server, credential, termsAcceptedAt = server.clock.now()) {
  return server.createGuest().post('/auth/signin', { credential, termsAcceptedAt });
}

export function toWrongCredential({ address, code }) {
  return { address, code: code === '000000' ? '000001' : '000000' };
}
