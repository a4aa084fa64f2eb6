import { defaultExclude, defineConfig } from 'vitest/config';

const BROWSER_TESTS = '**/*.browser.test.ts';
// These need the output of `npm run build` and `npm run export`.
const BUNDLE_TESTS = '**/*.bundle.test.ts';
const REFERENCE_TESTS = '**/*.reference.test.ts';
// Jest runs these with the React Native presets.
const PHONE_TESTS = ['mobile/**', 'dev/mobile/**'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 300_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [
            ...defaultExclude,
            ...PHONE_TESTS,
            BROWSER_TESTS,
            BUNDLE_TESTS,
            REFERENCE_TESTS,
          ],
        },
      },
      { extends: true, test: { name: 'browser', include: [BROWSER_TESTS] } },
      { extends: true, test: { name: 'bundle', include: [BUNDLE_TESTS] } },
      { extends: true, test: { name: 'reference', include: [REFERENCE_TESTS] } },
    ],
  },
});
