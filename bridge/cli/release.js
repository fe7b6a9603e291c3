import { createPrivateKey } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import semver from 'semver';
import { signRelease } from '../update/releaseSignature.js';
import { printResult, resolveUserPath } from './commandLine.js';
import { buildReleaseArchive } from './releaseArchive.js';

const USAGE =
  'Usage: npm run release -w bridge -- <version> --key <private key file> [--output <directory>]';

function parseArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { key: { type: 'string' }, output: { type: 'string', default: 'dist' } },
  });
  if (positionals.length !== 1 || !values.key) throw new Error(USAGE);

  const version = semver.valid(positionals[0]);
  if (!version) throw new Error(`version must be semver, received ${positionals[0]}`);
  return {
    version,
    keyPath: resolveUserPath(values.key),
    outputDirectory: resolveUserPath(values.output),
  };
}

async function readPrivateKey(keyPath) {
  try {
    const privateKey = createPrivateKey(await readFile(keyPath));
    if (privateKey.asymmetricKeyType === 'ed25519') return privateKey;
    throw new Error(`key type is ${privateKey.asymmetricKeyType}`);
  } catch (cause) {
    const message = `--key must be an Ed25519 private key, received ${keyPath}: ${cause.message}`;
    throw new Error(message, { cause });
  }
}

async function writeRelease() {
  const { version, keyPath, outputDirectory } = parseArguments();
  const privateKey = await readPrivateKey(keyPath);
  const archive = await buildReleaseArchive(version);

  const archivePath = path.join(outputDirectory, `bridge-${version}.tar.gz`);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(archivePath, archive);
  await writeFile(`${archivePath}.sig`, signRelease({ version, archive }, privateKey));
  return `Wrote ${archivePath} (${archive.length} bytes) and ${archivePath}.sig`;
}

await printResult(writeRelease);
