// Exports the iOS and Android release bundles, prints their sizes, and fails if either holds a
// file from dev/ or tests/.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const NON_RELEASE_PATH = /^\/?(dev|tests)\/|^\/?(?!node_modules)\w+\/.*\/tests\//;

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps', 'external'],
  { stdio: 'inherit', env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env } },
);

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => /^\/?Root\.tsx$/.test(source))) {
    throw new Error(
      `The ${platform} source map does not list Root.tsx relative to the project root`,
    );
  }
  const nonReleaseSources = sources.filter((source) => NON_RELEASE_PATH.test(source));
  if (nonReleaseSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${nonReleaseSources.join(', ')}`);
  }
  const megabytes = statSync(`${OUTPUT_DIRECTORY}/${bundle}`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}
