import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { expect } from '@playwright/test';
import getPort from 'get-port';

import { SERVER_DIRECTORY } from '@/dev/scripts/checkPrerequisites';
import { getDatabaseUrl, runMaintenanceQuery } from '@/dev/scripts/postgres';

const STARTUP_TIMEOUT_MS = 60_000;

/** Starts the server's dev entry on a free port. It creates and migrates a database that `stop` drops. */
export async function startServerProcess({ hasSampleData }: { hasSampleData: boolean }) {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const databaseName = `aiteru_e2e_${randomUUID().replaceAll('-', '')}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: getDatabaseUrl(databaseName),
      SEED_SAMPLE_DATA: String(hasSampleData),
    },
  });
  const closePromise = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  async function stop() {
    child.kill('SIGKILL');
    await closePromise;
    await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  }

  async function getState() {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return 'healthy';
    return child.exitCode === null ? 'starting' : 'exited';
  }

  try {
    await expect.poll(getState, { timeout: STARTUP_TIMEOUT_MS, intervals: [100] }).not.toBe('starting');
    expect(await getState()).toBe('healthy');
  } catch (error) {
    await stop();
    throw new Error(`The dev server did not start. Its output:\n${output}`, { cause: error });
  }
  return { url, stop, getOutput: () => output };
}
