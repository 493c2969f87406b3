import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const ASSET_LINKS_PATH = '/.well-known/assetlinks.json';
const ASSOCIATION_PATH = '/.well-known/apple-app-site-association';
const PLAY_FINGERPRINT = `${'AB:'.repeat(31)}01`;
const UPLOAD_FINGERPRINT = `${'CD:'.repeat(31)}02`;

async function fetchFile(path: string) {
  const { guest } = await startTestServer({
    environment: {
      ANDROID_PACKAGE_NAME: 'test.pamposh.android',
      ANDROID_CERTIFICATE_FINGERPRINTS: `${PLAY_FINGERPRINT}, ${UPLOAD_FINGERPRINT.toLowerCase()}`,
      APPLE_TEAM_ID: 'TEAM1',
      APPLE_BUNDLE_ID: 'test.pamposh.ios',
    },
  });
  return guest.get(path);
}

test('assetlinks.json names the package and each fingerprint in upper case', async () => {
  const { body } = await fetchFile(ASSET_LINKS_PATH);

  expect(body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'test.pamposh.android',
        sha256_cert_fingerprints: [PLAY_FINGERPRINT, UPLOAD_FINGERPRINT],
      },
    },
  ]);
});

test("Apple's file claims shared packages and no other page", async () => {
  const { body } = await fetchFile(ASSOCIATION_PATH);

  expect(body.applinks.details).toEqual([
    { appIDs: ['TEAM1.test.pamposh.ios'], components: [{ '/': '/trips/?*' }] },
  ]);
});

test.each([ASSET_LINKS_PATH, ASSOCIATION_PATH])(
  '%s is JSON, without a redirect',
  async (path) => {
    expect(await fetchFile(path)).toMatchObject({
      status: 200,
      type: 'application/json',
    });
  },
);

test.each([ASSET_LINKS_PATH, ASSOCIATION_PATH])(
  '%s has status 404 without its settings',
  async (path) => {
    const { guest } = await startTestServer();

    expect((await guest.get(path)).status).toBe(404);
  },
);
