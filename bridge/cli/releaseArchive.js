import { execFile } from 'node:child_process';
import { cpSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { create as createTar } from 'tar';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..', '..');
const BRIDGE_LINK = path.join('node_modules', '@inglenook', 'bridge');
// A nested node_modules is skipped because each required package is copied by its own path.
const SKIPPED_NAME_PATTERN = /^(\..*|node_modules)$|\.(test\.js|[cm]?ts|map|pem)$/;

/** @returns {Promise<string[]>} The installed production dependencies, relative to the project. */
async function listDependencyDirectories() {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['ls', '--workspace=bridge', '--omit=dev', '--all', '--parseable'],
    { cwd: PROJECT_DIRECTORY },
  );
  return stdout
    .trim()
    .split('\n')
    .map((directory) => path.relative(PROJECT_DIRECTORY, directory))
    .filter((directory) => directory !== '' && directory !== BRIDGE_LINK);
}

/** Lists source files only, so that a key or a data directory left in bridge/ is never shipped. */
async function listBridgeFiles() {
  const names = await readdir(path.join(PROJECT_DIRECTORY, 'bridge'), { recursive: true });
  return names
    .filter((name) => name.endsWith('.js') && !/^(cli|testing|node_modules)\b/.test(name))
    .map((name) => path.join('bridge', name));
}

function copyToStaging(relativePath, stagingDirectory) {
  cpSync(path.join(PROJECT_DIRECTORY, relativePath), path.join(stagingDirectory, relativePath), {
    recursive: true,
    dereference: true,
    filter: (sourcePath) => !SKIPPED_NAME_PATTERN.test(path.basename(sourcePath)),
  });
}

async function writeManifest(version, stagingDirectory) {
  const relativePath = path.join('bridge', 'package.json');
  const manifest = JSON.parse(await readFile(path.join(PROJECT_DIRECTORY, relativePath), 'utf8'));
  const text = JSON.stringify({ ...manifest, version }, null, 2);
  await writeFile(path.join(stagingDirectory, relativePath), text);
}

/**
 * Packs the bridge with its production dependencies, as `npm ci` installed them. None has native
 * code, so the archive runs on any processor and needs only Node.
 *
 * @param {string} version The version that the release reports.
 * @returns {Promise<Buffer>} A gzipped tar file.
 */
export async function buildReleaseArchive(version) {
  const relativePaths = [...(await listBridgeFiles()), ...(await listDependencyDirectories())];
  const stagingDirectory = await mkdtemp(path.join(tmpdir(), 'inglenook-release-'));
  try {
    for (const relativePath of relativePaths) copyToStaging(relativePath, stagingDirectory);
    await writeManifest(version, stagingDirectory);
    const options = { cwd: stagingDirectory, gzip: true, portable: true, noMtime: true };
    return await createTar(options, await readdir(stagingDirectory)).concat();
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
