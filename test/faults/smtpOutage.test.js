import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { postSignIn, requestCredential } from '../support/signInCodes.js';
import { createUniqueAddress } from '../support/testServer.js';
import { useCluster } from '../support/useCluster.js';

const CODES_PER_ADDRESS = 5;

describe('an SMTP outage', () => {
  const { server, cluster } = useCluster();
  const requestCode = (address, index) =>
    cluster.routeClient(server.createGuest(), index).post('/auth/code', { address });

  it('tells the reader that the code was not sent', async () => {
    cluster.smtpProxy.stop();
    await requestCode(createUniqueAddress(), 0).expect(503, {
      error: { code: 'code_not_sent', message: 'The code could not be sent. Try again shortly.' },
    });
  });

  it('does not affect a member who is signed in', async () => {
    cluster.smtpProxy.stop();
    const member = cluster.routeClient(await server.createUser(), 0);
    await member.patch('/account', { displayName: 'Maya' }).expect(200);
  });

  it('keeps a delivered code valid when resending fails', async () => {
    const credential = await requestCredential(server);
    cluster.smtpProxy.stop();
    await requestCode(credential.address, 0).expect(503);

    await postSignIn(server, credential).expect(200);
  });

  it('lets a reader who kept trying sign in as soon as it ends', async () => {
    const address = createUniqueAddress();
    cluster.smtpProxy.stop();
    for (let index = 0; index <= CODES_PER_ADDRESS; index += 1) {
      await requestCode(address, index).expect(503);
    }

    await cluster.smtpProxy.resume();
    await requestCode(address, 0).expect(200);
    await postSignIn(server, { address, code: server.mailbox.getLatestCode(address) }).expect(200);
  });

  it('leaves the limit per address in force across both processes', async () => {
    const address = createUniqueAddress();
    cluster.smtpProxy.stop();
    await requestCode(address, 0).expect(503);
    await cluster.smtpProxy.resume();

    await Promise.all(
      Array.from({ length: 3 * CODES_PER_ADDRESS }, (_, index) => requestCode(address, index)),
    );

    const messages = server.mailbox.messages.filter((message) => message.to === address);
    assert.equal(messages.length, CODES_PER_ADDRESS);
  });
});
