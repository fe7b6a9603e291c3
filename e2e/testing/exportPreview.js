import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');

export const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

export default function exportPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
