import { defineConfig } from 'vitest/config';

const test = (name: string): { name: string; include: string[]; testTimeout: number } => ({
  name,
  include: [`${name}/**/*.test.ts`],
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
