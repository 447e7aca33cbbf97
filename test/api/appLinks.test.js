import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseSettings } from '../../backend/src/settings.js';
import { useTestServer } from '../support/useTestServer.js';

const ANDROID_PATH = '/.well-known/assetlinks.json';
const IOS_PATH = '/.well-known/apple-app-site-association';

const buildFingerprint = (byte) => Array(32).fill(byte).join(':');

describe('the association files', () => {
  const server = useTestServer({
    environment: {
      ANDROID_CERT_FINGERPRINTS: `${buildFingerprint('ab')}, ${buildFingerprint('0C')}`,
      APPLE_TEAM_ID: 'ABCDE12345',
    },
  });

  it('list every Android certificate in upper case', async () => {
    const { body } = await server.createGuest().get(ANDROID_PATH).expect(200);
    assert.deepEqual(body[0].target, {
      namespace: 'android_app',
      package_name: 'com.sarsarti.app',
      sha256_cert_fingerprints: [buildFingerprint('AB'), buildFingerprint('0C')],
    });
  });

  it('give the iOS app only the story links', async () => {
    const { body } = await server.createGuest().get(IOS_PATH).expect('Content-Type', /json/);
    assert.deepEqual(body.applinks.details, [
      { appIDs: ['ABCDE12345.com.sarsarti.app'], components: [{ '/': '/s/*' }] },
    ]);
  });
});

describe('a server without app link settings', () => {
  const server = useTestServer();

  for (const path of [ANDROID_PATH, IOS_PATH]) {
    it(`returns 404 for ${path}`, async () => {
      await server.createGuest().get(path).expect(404);
    });
  }
});

describe('parseSettings', () => {
  for (const name of ['ANDROID_CERT_FINGERPRINTS', 'APPLE_TEAM_ID']) {
    it(`names a malformed ${name}`, () => {
      assert.throws(() => parseSettings({ [name]: 'AB:CD' }), new RegExp(`${name}: must be`));
    });
  }
});
