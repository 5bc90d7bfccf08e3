/** Builds the production bundles, and fails if one contains development code or a test login. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_EMAILS, DEMO_PASSWORD } from './constants';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_MODULE = /^\/?(dev|test|e2e)\/|\.test\.tsx?$/;
const TEST_LOGIN_STRINGS = [DEMO_PASSWORD, ...Object.values(DEMO_EMAILS)];

function exportBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap(platform => ['--platform', platform]);
  const options = [...platformOptions, '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find(name => name.endsWith('.hbc'));
  const bundle = readFileSync(`${directory}/${bundleName}`);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${directory}/${bundleName}.map`, 'utf8'),
  );
  if (!sourceMap.sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const leaks = [
    ...sourceMap.sources.filter(source => DEVELOPMENT_MODULE.test(source)),
    ...TEST_LOGIN_STRINGS.filter(text => bundle.includes(text)),
  ];
  if (leaks.length > 0) {
    throw new Error(`The ${platform} bundle contains ${leaks.join(', ')}`);
  }
  const megabytes = (bundle.length / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sourceMap.sources.length} modules, none from dev/`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'wishfall-bundles-'));
try {
  exportBundles(temporaryDirectory);
  PLATFORMS.forEach(platform => checkBundle(temporaryDirectory, platform));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
