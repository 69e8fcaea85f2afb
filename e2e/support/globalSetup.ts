import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { checkPrerequisites, REPOSITORY_DIRECTORY } from '@/dev/scripts/checkPrerequisites';

async function exportPreview(outputDirectory: string) {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    { cwd: path.join(REPOSITORY_DIRECTORY, 'dev'), env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
}

/** Exports and serves the browser preview, unless E2E_APP_URL names a running one. Returns the teardown. */
export default async function setUpRun() {
  await checkPrerequisites();
  if (process.env.E2E_APP_URL) return;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'aiteru-preview-'));
  await exportPreview(outputDirectory);
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
