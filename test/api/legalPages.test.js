import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { requestCredential, toWrongCredential } from '../support/signInCodes.js';
import { useTestServer } from '../support/useTestServer.js';

describe('the legal pages', () => {
  const publisher = { name: 'Himal & Tarai Media', email: 'desk@example.com' };
  const server = useTestServer({
    environment: { PUBLISHER_NAME: publisher.name, PUBLISHER_EMAIL: publisher.email },
  });

  it('share their publisher with GET /config', async () => {
    await server
      .createGuest()
      .get('/config')
      .expect(200, { isPhoneSignInAvailable: false, publisher });
  });

  for (const path of ['/terms', '/privacy']) {
    it(`name the publisher at ${path}`, async () => {
      await server
        .createGuest()
        .get(path)
        .expect(200, /Himal &amp; Tarai Media\. Write to desk@example\.com/);
    });
  }

  it('follow the language of the browser', async () => {
    await server
      .createGuest()
      .get('/terms')
      .set('Accept-Language', 'ne-NP,en;q=0.5')
      .expect(/<html lang="ne">/);
  });

  it('prefer the language in the URL', async () => {
    await server
      .createGuest()
      .get('/terms', { language: 'en' })
      .set('Accept-Language', 'ne')
      .expect(/<html lang="en">/);
  });
});

describe('without publisher settings', () => {
  const server = useTestServer();

  it('the contact is the address in MAIL_FROM', async () => {
    const { body } = await server.createGuest().get('/config');
    assert.deepEqual(body.publisher, { name: 'Sarsarti', email: 'codes@example.com' });
  });
});

describe('the account deletion page', () => {
  const server = useTestServer();
  const submitForm = (path, fields) =>
    server.createGuest().post(path, new URLSearchParams(fields).toString());
  const confirmDeletion = (credential) => submitForm('/delete-account/confirm', credential);

  it('deletes the account for the right code', async () => {
    const member = await server.createUser();
    await confirmDeletion(await requestCredential(server, member.user.address)).expect(
      200,
      /has been deleted/,
    );
    await member.get('/account').expect(401);
  });

  it('keeps the account for a wrong code', async () => {
    const member = await server.createUser();
    const credential = await requestCredential(server, member.user.address);
    await confirmDeletion(toWrongCredential(credential)).expect(401, /wrong or has expired/);
    await member.get('/account').expect(200);
  });

  it('asks for a code even when the address has no account', async () => {
    await submitForm('/delete-account', { address: 'nobody@example.com' }).expect(
      200,
      /Six-digit code/,
    );
  });

  it('tells the verified owner of an address that it has no account', async () => {
    await confirmDeletion(await requestCredential(server)).expect(404, /nothing to delete/);
  });

  it('shows an invalid address again, as text', async () => {
    await submitForm('/delete-account', { address: '"<b>' }).expect(400, /value="&quot;&lt;b&gt;"/);
  });

  it('shows errors in the language of the page', async () => {
    await submitForm('/delete-account?language=ne', { address: 'sita' }).expect(
      400,
      /यो ठेगाना मिलेन/,
    );
  });

  it('rejects missing, repeated and nested fields', async () => {
    for (const fields of ['', 'address=a&address=b', 'address[toString]=a']) {
      await submitForm('/delete-account', fields).expect(400);
    }
  });

  it('rejects an oversized form', async () => {
    await submitForm('/delete-account', { address: 'a'.repeat(5000) }).expect(413);
  });
});
