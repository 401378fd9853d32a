/** Checks the production bundles that `npm run export:native` wrote. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const NON_PRODUCTION_PATH_PATTERN = /apps\/mobile\/(dev|e2e|src\/testing)\//;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `${bundleDirectory} holds no Hermes bundle.`);
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);

  assert(
    sources.some((source) => source.endsWith('apps/mobile/index.ts')),
    `The ${platform} source map does not list apps/mobile/index.ts.`,
  );
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_PATH_PATTERN.test(source)),
    [],
  );
  assert(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
