import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Every test has its own database and server, so files can share a process.
    isolate: false,
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: 4,
    // The server's image subprocess runs from its TypeScript source.
    env: { NODE_OPTIONS: `--import ${import.meta.resolve('tsx')}` },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
