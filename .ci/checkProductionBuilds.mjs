// Reads the source maps of the production builds to find what went into them.
import assert from 'node:assert/strict';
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

checkSources('dist/_expo/static/js/android', '/index.ts');
checkSources('dist/_expo/static/js/ios', '/index.ts');
checkSources('server/dist', 'server/src/main.ts');
checkServerSources('dist/_expo/static/js');
checkAndroidSize();
