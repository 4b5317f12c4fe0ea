import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { REPOSITORY_ROOT } from './paths.js';

const EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/preview/dist');

// The address of a running preview, such as that of `npm run dev`, replaces the export.
const { PREVIEW_URL } = process.env;

export async function exportPreview() {
  if (!PREVIEW_URL) {
    await promisify(execFile)('npx', ['expo', 'export', 'dev/preview'], {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1' },
    });
  }
}

export async function servePreview() {
  if (PREVIEW_URL) {
    return { previewUrl: PREVIEW_URL, stop() {} };
  }
  const server = createServer(sirv(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { previewUrl: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
