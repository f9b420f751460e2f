/** Exports the iOS and Android Hermes bundles, and fails if one contains development or test code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|test)\/|^\/?src\/.*\.test\.tsx?$/;

execFileSync(
  'expo',
  ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.dormer.example' },
  },
);

for (const platform of PLATFORMS) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?src\/DormerApp\.tsx$/.test(source))) {
    throw new Error(`source map of platform=${platform} does not list src/DormerApp.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`bundle of platform=${platform} contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, ${sources.length} modules`);
}
