import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { PHONE } from './e2e/support/site';
import { launchOptions } from './scripts/chromium';

// Between them: every palette, a small phone at 200% text, a tablet, and reduced motion.
const VIEWS = {
  light: {},
  dark: { use: { colorScheme: 'dark' } },
  'large-text': { theme: 'olive', textScale: 2, use: { viewport: { width: 320, height: 640 } } },
  tablet: { theme: 'aegean', use: { viewport: { width: 834, height: 1112 } } },
  still: { theme: 'terracotta', use: { contextOptions: { reducedMotion: 'reduce' } } },
} as const;

const tours = (kind: 'access' | 'picture') =>
  Object.entries<{ use?: object }>(VIEWS).map(([view, { use, ...metadata }]) => ({
    name: `${kind}-${view}`,
    testMatch: '*.tour.ts',
    metadata: { ...metadata, picture: kind === 'picture' && view },
    use: { ...use, deviceScaleFactor: kind === 'picture' ? 2 : 1 },
  }));

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A test that passes only at its second try is listed as flaky. Outside CI it fails.
  retries: process.env.CI ? 1 : 0,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    launchOptions,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
  },
  projects: [{ name: 'flows', testMatch: '*.spec.ts' }, ...tours('access'), ...tours('picture')],
});
