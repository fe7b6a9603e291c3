import { generateKeyPairSync } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { formatPublicKey } from '../update/releaseSignature.js';
import { printResult, resolveUserPath } from './commandLine.js';

const USAGE = 'Usage: npm run keygen -w bridge -- --key <new private key file>';

async function generateSigningKey() {
  const { values } = parseArgs({ options: { key: { type: 'string' } } });
  if (!values.key) throw new Error(USAGE);

  const keyPath = resolveUserPath(values.key);
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const privateKeyPem = privateKey.export({ format: 'pem', type: 'pkcs8' });
  // The flag wx never overwrites: without the old key, no deployed bridge could be updated.
  await writeFile(keyPath, privateKeyPem, { flag: 'wx', mode: 0o600 });
  return [
    `Wrote the private key to ${keyPath}. Set this on every bridge:`,
    `FIRMWARE_PUBLIC_KEY=${formatPublicKey(publicKey)}`,
  ].join('\n');
}

await printResult(generateSigningKey);
