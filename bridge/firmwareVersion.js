import { readFileSync } from 'node:fs';

const packageText = readFileSync(new URL('package.json', import.meta.url), 'utf8');

/** The version of this copy of the program. Building a release sets it in the archive. */
export const FIRMWARE_VERSION = JSON.parse(packageText).version;
