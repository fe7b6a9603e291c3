import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|e2e|bench|server|bridge|(mobile|domain)\/testing)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function getBundlePath(exportDirectory, platform) {
  const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));
  return path.join(exportDirectory, fileMetadata[platform].bundle);
}

function checkSize(exportDirectory, platform) {
  const { size: bundleBytes } = statSync(getBundlePath(exportDirectory, platform));
  assert.ok(
    bundleBytes < MAX_BUNDLE_BYTES,
    `${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, received ${bundleBytes}`,
  );
  console.log(`${platform}: ${bundleBytes} bytes of Hermes bytecode`);
}

function checkSources(exportDirectory, platform) {
  const { sources } = readJson(`${getBundlePath(exportDirectory, platform)}.map`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  assert.ok(sources.includes('/mobile/App.jsx'), `${platform} source map lacks /mobile/App.jsx`);
  assert.deepEqual(unshippedSources, [], `${platform} bundle contains ${unshippedSources}`);
  console.log(`${platform}: shipped code only`);
}

// Two exports, because `--source-maps` moves the debug information out of the bundle.
const [plainExportDirectory, sourceMapExportDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  checkSize(plainExportDirectory, platform);
  checkSources(sourceMapExportDirectory, platform);
}
