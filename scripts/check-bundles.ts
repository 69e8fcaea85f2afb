import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const PLATFORMS = ['ios', 'android'];

// Source map paths are relative to the repository. The second form is dev/ reached through its workspace link.
const ENTRY_SOURCE = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|node_modules\/aiteru-dev|testing|e2e|server)\/|^\/(?!node_modules\/).*__tests__\//;

function listBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source maps do not list ${ENTRY_SOURCE}, so their paths cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev, test or server code: ${forbiddenSources.join(', ')}`);
  }
  process.stdout.write(`${platform}: ${sources.length} sources, none from dev/, the tests or the server\n`);
}
