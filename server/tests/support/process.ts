import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createClient } from './client.js';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs an entry point in a process of its own, with `env` as its only settings. The caller must end it. */
export function spawnProcess(entryPath: string, env: Record<string, string>, args: string[] = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
    cwd: PACKAGE_DIRECTORY,
    env: { PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  const waitForListening = () =>
    new Promise<{ baseUrl: string; guest: ReturnType<typeof createClient> }>((resolve, reject) => {
      child.stdout.on('data', () => {
        const port = /"port":(\d+)/.exec(output)?.[1];
        const baseUrl = `http://127.0.0.1:${port}`;
        if (port) resolve({ baseUrl, guest: createClient(baseUrl) });
      });
      void exit.then(() => reject(new Error(`${entryPath} exited before listening: ${output}`)));
    });

  return { child, exit, waitForListening, getOutput: () => output };
}

/** Like `spawnProcess`, but kills the process when the test ends. */
export function spawnEntry(...args: Parameters<typeof spawnProcess>) {
  const entry = spawnProcess(...args);
  onTestFinished(() => void entry.child.kill('SIGKILL'));
  return entry;
}
