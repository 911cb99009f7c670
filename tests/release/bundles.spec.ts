import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/release';
/** The Hermes compiler has no build for Linux on Arm. */
const BYTECODE_OPTION =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

function readBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter(fileName => fileName.endsWith('.map'))
    .map(fileName => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap(json => (JSON.parse(json) as { sources: string[] }).sources);
}

test.beforeAll(() => {
  execSync(
    `npx expo export --platform ios --platform android --source-maps ${BYTECODE_OPTION} --output-dir ${OUTPUT_DIRECTORY}`
  );
});

for (const platform of ['ios', 'android']) {
  test.describe(`the ${platform} release bundle`, () => {
    test('starts from the release entry', () => {
      expect(readBundleSources(platform)).toEqual(
        expect.arrayContaining(['/index.ts', '/src/services/createDeviceServices.ts'])
      );
    });

    test('holds nothing from dev/, tests/ or benchmarks/', () => {
      expect(
        readBundleSources(platform).filter(source =>
          /^\/(dev|tests|benchmarks)\/|^\/src\/.*__tests__/.test(source)
        )
      ).toEqual([]);
    });

    test('holds no browser renderer', () => {
      expect(
        readBundleSources(platform).filter(source =>
          /\/node_modules\/(react-native-web|react-dom)\//.test(source)
        )
      ).toEqual([]);
    });
  });
}
