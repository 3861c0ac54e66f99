import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/phone-bundles';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|scripts)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
// The Hermes compiler that npm ships has no Linux Arm build.
if (process.platform === 'linux' && process.arch !== 'x64') exportArguments.push('--no-bytecode');
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources: string[] = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);

  assert(
    sources.some((source) => source.endsWith('lib/device/phone-services.ts')),
    `No app source for platform=${platform}`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
