import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests named *.test.tsx need React Native and run under Jest.
    include: ['{contract,server,app}/src/**/*.test.ts', '{dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each test file has its own database, so workers can share loaded modules.
    isolate: false,
    // Bounded by PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
