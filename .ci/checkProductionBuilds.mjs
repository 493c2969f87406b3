// Checks what goes into the production builds: their sources and the native config.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';

const MAX_ANDROID_BYTES = 8_000_000;
const DEV_PATH_PATTERN = /^\/?(server\/)?(dev|test|e2e|bench)\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function listSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.map'))
    .map((name) => join(directory, name))
    .flatMap((mapPath) =>
      // Metro's paths start at the project root, and tsc's at the map.
      readJson(mapPath).sources.map((source) =>
        source.startsWith('/') ? source : join(dirname(mapPath), source),
      ),
    );
}

function checkSources(directory, entryPath) {
  const sources = listSources(directory);
  assert(
    sources.includes(entryPath),
    `${directory} does not contain ${entryPath}`,
  );
  assert.deepEqual(
    sources.filter((source) => DEV_PATH_PATTERN.test(source)),
    [],
  );
  console.log(
    `${directory}: ${sources.length} source files, none from dev or tests`,
  );
}

function checkServerSources(directory) {
  const serverSources = listSources(directory).filter((source) =>
    source.startsWith('/server/'),
  );
  assert.deepEqual(
    serverSources.filter((source) => !source.startsWith('/server/src/shared/')),
    [],
  );
  console.log(`${directory}: ${serverSources.length} shared server files`);
}

function checkAndroidSize() {
  const { bundle, assets } =
    readJson('dist/metadata.json').fileMetadata.android;
  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...paths].reduce(
    (sum, path) => sum + statSync(join('dist', path)).size,
    0,
  );
  console.log(`Android bytecode and assets: ${byteCount} bytes`);
  assert(
    byteCount <= MAX_ANDROID_BYTES,
    `expected at most ${MAX_ANDROID_BYTES} bytes`,
  );
}

function introspectNativeConfig() {
  const output = execFileSync(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: 'https://example.com',
        BUILD_NUMBER: '7',
      },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

function checkAndroidManifest({ manifest: { manifest } }) {
  const appLinks = manifest.application[0].activity[0]['intent-filter']
    .filter(({ $ }) => $?.['android:autoVerify'] === 'true')
    .flatMap(({ data }) => data.map(({ $ }) => Object.values($).join(' ')));
  assert.deepEqual(appLinks, [
    'https example.com /trips/..*',
    'https example.com /auth/google/callback',
  ]);

  const listPermissions = (mergeRule) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(listPermissions(undefined), [
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
  assert.deepEqual(listPermissions('remove'), [
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  console.log('AndroidManifest.xml: links and permissions as expected');
}

function checkIosConfig({ infoPlist, entitlements }) {
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    'applinks:example.com',
  ]);
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
  assert(
    infoPlist.UIApplicationSceneManifest,
    'Info.plist has no UIApplicationSceneManifest',
  );
  assert.equal(infoPlist.CFBundleVersion, '7');
  console.log('Info.plist and entitlements: links and permissions as expected');
}

const nativeConfig = introspectNativeConfig();
checkAndroidManifest(nativeConfig.android);
checkIosConfig(nativeConfig.ios);
checkSources('dist/_expo/static/js/android', '/index.ts');
checkSources('dist/_expo/static/js/ios', '/index.ts');
checkSources('server/dist', 'server/src/main.ts');
checkServerSources('dist/_expo/static/js');
checkAndroidSize();
