import { MINUTE_MS } from '@inglenook/domain/durations';
import { MAX_FIRMWARE_BYTES } from '@inglenook/domain/limits';
import { createUpdateError } from './updateError.js';

const IDLE_TIMEOUT_MS = MINUTE_MS;

async function readArchive(response, onChunk) {
  const expectedByteCount = Number(response.headers.get('content-length') ?? MAX_FIRMWARE_BYTES);
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_FIRMWARE_BYTES) {
      throw new Error(`archive must be at most ${MAX_FIRMWARE_BYTES} bytes`);
    }
    chunks.push(chunk);
    onChunk(Math.min(1, byteCount / expectedByteCount));
  }
  return Buffer.concat(chunks);
}

/**
 * Downloads a release into memory, so that nothing unverified reaches the disk. A slow download
 * may take any time; one that receives nothing for a minute fails.
 *
 * @param {{ url: string, token: string, onProgress: (fraction: number) => void }} request
 * @returns {Promise<{ archive: Buffer, signature: string }>}
 * @throws With the reason `releaseNotFound` or `downloadFailed`.
 */
export async function downloadRelease({ url, token, onProgress }) {
  const controller = new AbortController();
  const idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let response;
  try {
    response = await fetch(url, {
      headers: { Authorization: `Bearer ${token}` },
      signal: controller.signal,
    });
    if (!response.ok) throw new Error(`status must be 200, received ${response.status}`);
    const archive = await readArchive(response, (fraction) => {
      idleTimer.refresh();
      onProgress(fraction);
    });
    return { archive, signature: response.headers.get('x-signature') ?? '' };
  } catch (error) {
    const reason = response?.status === 404 ? 'releaseNotFound' : 'downloadFailed';
    throw createUpdateError(reason, `Download of ${url} failed`, error);
  } finally {
    clearTimeout(idleTimer);
  }
}
