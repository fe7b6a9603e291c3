import isGreaterVersion from 'semver/functions/gt.js';
import { downloadRelease } from './releaseDownload.js';
import { extractRelease } from './releaseExtraction.js';
import { hasValidSignature } from './releaseSignature.js';
import { getReleaseDirectory } from './releaseStore.js';
import { createUpdateError } from './updateError.js';

const DOWNLOAD_SHARE_PCT = 80;

function checkPreconditions({ firmwarePublicKey, firmwareVersion }, version) {
  if (!firmwarePublicKey) {
    throw createUpdateError('publicKeyMissing', 'FIRMWARE_PUBLIC_KEY is not set');
  }
  if (!isGreaterVersion(version, firmwareVersion)) {
    const message = `version must be greater than ${firmwareVersion}, received ${version}`;
    throw createUpdateError('downgradeRefused', message);
  }
}

/** @returns {(progressPct: number) => void} Calls `onProgress` once per whole percentage. */
function throttleProgress(onProgress) {
  let reportedPct = 0;
  return (progressPct) => {
    if (Math.floor(progressPct) <= reportedPct) return;
    reportedPct = Math.floor(progressPct);
    onProgress(reportedPct);
  };
}

async function installUpdate(options, { version, url, token, onProgress }) {
  checkPreconditions(options, version);
  const reportProgress = throttleProgress(onProgress);

  const { archive, signature } = await downloadRelease({
    url,
    token,
    onProgress: (fraction) => reportProgress(fraction * DOWNLOAD_SHARE_PCT),
  });
  if (!hasValidSignature({ version, archive, signature }, options.firmwarePublicKey)) {
    const message = `Signature of release ${version} does not match FIRMWARE_PUBLIC_KEY`;
    throw createUpdateError('invalidSignature', message);
  }

  await extractRelease(archive, getReleaseDirectory(options.dataDirectory, version), (fraction) =>
    reportProgress(DOWNLOAD_SHARE_PCT + fraction * (100 - DOWNLOAD_SHARE_PCT)),
  );
}

/**
 * Creates the production updater. `installUpdate({ version, url, token, onProgress })` downloads,
 * verifies and extracts a release beside the running one. It resolves when the bridge should
 * restart, and rejects with an `error.reason`. `onProgress` receives whole percentages.
 *
 * @param {{ dataDirectory: string, firmwareVersion: string,
 *   firmwarePublicKey: import('node:crypto').KeyObject|null }} options
 */
export function createUpdater(options) {
  return { installUpdate: (request) => installUpdate(options, request) };
}
