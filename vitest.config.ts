import { configDefaults, defineConfig } from 'vitest/config';

const test = (
  name: string,
): { name: string; include: string[]; exclude: string[]; testTimeout: number } => ({
  name,
  include: [`${name}/**/*.test.ts`],
  exclude: [...configDefaults.exclude, '**/*.couchdb.test.ts'],
  testTimeout: 60_000,
});

export default defineConfig({
  test: {
    projects: [
      { test: test('core') },
      { test: { ...test('cli'), globalSetup: 'cli/testing/build-once.ts' } },
    ],
  },
});
