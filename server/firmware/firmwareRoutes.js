import { pipeline } from 'node:stream/promises';
import { versionSchema } from '@inglenook/domain/bridgeMessages';
import { MAX_FIRMWARE_BYTES } from '@inglenook/domain/limits';
import { raw, Router } from 'express';
import semver from 'semver';
import { z } from 'zod';
import { requireBridge } from '../http/authentication.js';
import { parseInput } from '../http/validation.js';
import { openRelease, publishRelease } from './firmwareService.js';

const ARCHIVE_TYPE = 'application/gzip';
const GZIP_MAGIC_BYTES = Buffer.from([0x1f, 0x8b]);

function isGzipFile(body) {
  return Buffer.isBuffer(body) && body.subarray(0, 2).equals(GZIP_MAGIC_BYTES);
}

const releaseSchema = z.object({
  version: versionSchema.pipe(z.string().refine(semver.valid, 'must be semver')),
  archive: z.custom(isGzipFile, `must be a gzip file, sent as ${ARCHIVE_TYPE}`),
  signature: z.base64('must be base64, in the X-Signature header').min(1).max(256),
});

/** Mounted under `/operator`, behind the operator token. */
export function createOperatorFirmwareRouter(context) {
  const router = Router();
  const parseArchive = raw({ type: ARCHIVE_TYPE, limit: MAX_FIRMWARE_BYTES });

  router.put('/firmware/:version', parseArchive, async (request, response) => {
    const release = parseInput(releaseSchema, {
      version: request.params.version,
      archive: request.body,
      signature: request.get('X-Signature'),
    });
    await publishRelease(context, release);
    response.sendStatus(204);
  });

  return router;
}

/** Authenticates with a bridge's token, so it is mounted before the session check. */
export function createFirmwareDownloadRouter(context) {
  const router = Router();

  router.get('/bridge/firmware/:version', requireBridge(context), async (request, response) => {
    const { signature, byteCount, archive } = await openRelease(context, request.params.version);
    response.type(ARCHIVE_TYPE).set({ 'Content-Length': byteCount, 'X-Signature': signature });
    await pipeline(archive, response).catch((error) => {
      context.logger.warn({ err: error, bridgeId: request.bridgeId }, 'download was interrupted');
    });
  });

  return router;
}
