import { defineConfig } from '@playwright/test';
import { launchOptions } from './browser/helpers/chromium.js';

export default defineConfig({
  testDir: 'browser',
  fullyParallel: true,
  // Each runs an API, and a stock PostgreSQL takes only 100 connections.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // Swipes depend on frame timing. A test that needs a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  globalTimeout: 40 * 60_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000 },
});
