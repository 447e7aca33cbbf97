import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import { postSignIn, requestCredential, toWrongCredential } from '../support/signInCodes.js';
import { createUniqueAddress } from '../support/testServer.js';
import { useTestServer } from '../support/useTestServer.js';

const sendConcurrently = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, sendRequest));
const countStatus = (responses, status) =>
  responses.filter((response) => response.status === status).length;

describe('POST /auth/code', () => {
  const server = useTestServer();
  const requestCode = (address) => server.createGuest().post('/auth/code', { address });
  const mockSmtpOutage = (context) =>
    context.mock.method(server.services.mailer, 'send', () =>
      Promise.reject(new Error('SMTP is down')),
    );

  it('answers the same for a known and an unknown address', async () => {
    const { user } = await server.createUser();
    const known = await requestCode(user.address).expect(200);
    await requestCode(createUniqueAddress()).expect(200, known.body);
  });

  it('stores and logs neither the code nor the address', async () => {
    const { address, code } = await requestCredential(server);
    const logMessages = server.logLines.map((line) => JSON.parse(line).msg);
    const storedText = JSON.stringify([await server.db.signInCode.findMany(), logMessages]);
    assert.doesNotMatch(storedText, new RegExp(`${code}|${address}`));
  });

  it('names the field of an invalid address', async () => {
    for (const address of ['', 'sita@', '12345', 42, null]) {
      const { body } = await requestCode(address).expect(400);
      assert.deepEqual(Object.keys(body.error.fields), ['address']);
    }
  });

  it('rejects a phone number when the server has no SMS sender', async () => {
    const { body } = await requestCode('9841234567').expect(400);
    assert.match(body.error.fields.address, /not available/);
  });

  it('sends at most five codes to one address in a window', async () => {
    const address = createUniqueAddress();
    const responses = await sendConcurrently(8, () => requestCode(address));
    assert.deepEqual([countStatus(responses, 200), countStatus(responses, 429)], [5, 3]);
  });

  it('counts the codes of subaddresses against their base address', async () => {
    const address = createUniqueAddress();
    await sendConcurrently(5, () => requestCode(address));
    await requestCode(address.replace('@', '+news@')).expect(429);
  });

  it('sends at most twenty codes for one device in a window', async () => {
    const guest = server.createGuest();
    const responses = await sendConcurrently(21, () =>
      guest.post('/auth/code', { address: createUniqueAddress() }),
    );
    assert.equal(countStatus(responses, 429), 1);
  });

  it('reports a delivery failure', async (context) => {
    mockSmtpOutage(context);
    const { body } = await requestCode(createUniqueAddress()).expect(503);
    assert.equal(body.error.code, 'code_not_sent');
  });

  it('does not count failed deliveries against the address', async (context) => {
    const address = createUniqueAddress();
    const outage = mockSmtpOutage(context);
    await sendConcurrently(5, () => requestCode(address));
    outage.mock.restore();
    await requestCode(address).expect(200);
  });
});

describe('a sign-in code', () => {
  const server = useTestServer();
  const guessWrongly = (credential, count) =>
    sendConcurrently(count, () => postSignIn(server, toWrongCredential(credential)).expect(401));

  it('fails when it is wrong', async () => {
    const [{ body }] = await guessWrongly(await requestCredential(server), 1);
    assert.equal(body.error.code, 'invalid_code');
  });

  it('fails when it was already used', async () => {
    const credential = await requestCredential(server);
    await postSignIn(server, credential).expect(200);
    await postSignIn(server, credential).expect(401);
  });

  it('opens one session when it is submitted concurrently', async () => {
    const credential = await requestCredential(server);
    const responses = await sendConcurrently(5, () => postSignIn(server, credential));
    assert.equal(countStatus(responses, 200), 1);
  });

  it('works until ten minutes have passed', async () => {
    const credential = await requestCredential(server);
    server.clock.advance(10 * MINUTE_MS - 1);
    await postSignIn(server, credential).expect(200);
  });

  it('fails after ten minutes', async () => {
    const credential = await requestCredential(server);
    server.clock.advance(10 * MINUTE_MS);
    await postSignIn(server, credential).expect(401);
  });

  it('fails for another address', async () => {
    const { code } = await requestCredential(server);
    await postSignIn(server, { address: createUniqueAddress(), code }).expect(401);
  });

  it('works on the fifth attempt', async () => {
    const credential = await requestCredential(server);
    await guessWrongly(credential, 4);
    await postSignIn(server, credential).expect(200);
  });

  it('gives 50 concurrent guesses only five attempts', async () => {
    await server.db.signInCode.deleteMany();
    const credential = await requestCredential(server);
    await guessWrongly(credential, 50);

    assert.equal((await server.db.signInCode.findFirst()).attemptCount, 5);
    await postSignIn(server, credential).expect(401);
  });

  it('can be replaced after its attempts are used up', async () => {
    const credential = await requestCredential(server);
    await guessWrongly(credential, 5);
    await postSignIn(server, await requestCredential(server, credential.address)).expect(200);
  });

  it('works in Devanagari digits with a space', async () => {
    const { address, code } = await requestCredential(server);
    const typedCode = localizeDigits(`${code.slice(0, 3)} ${code.slice(3)}`, 'ne');
    await postSignIn(server, { address, code: typedCode }).expect(200);
  });
});

describe('with an SMS sender', () => {
  const textMessages = [];
  const smsSender = { send: async (message) => textMessages.push(message) };
  const server = useTestServer({ adapters: { smsSender } });

  it('GET /config offers sign-in by phone', async () => {
    const { body } = await server.createGuest().get('/config').expect(200);
    assert.equal(body.isPhoneSignInAvailable, true);
  });

  it('treats two spellings of a number as one address', async () => {
    await server.createGuest().post('/auth/code', { address: '९८४-१२३४५६७' }).expect(200);
    const [code] = /\d{6}/.exec(textMessages.at(-1).text);
    const { body } = await postSignIn(server, { address: '+977 9841234567', code }).expect(200);
    assert.equal(body.user.address, '+9779841234567');
  });
});
