import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['{core,cli}/**/*.test.ts'], testTimeout: 60_000 },
});
