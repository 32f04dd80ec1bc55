import { sourcesOf, startUpCode } from './bundles';

const standIns = (sources) => sources.filter((source) => /^\/?(dev|test|e2e|bench)\//.test(source));

test.each(['web', 'ios', 'android'])(
  'the %s bundle holds the app and nothing from dev/',
  (build) => {
    const sources = sourcesOf(build);
    expect(sources).toContain('/src/App.tsx');
    expect(standIns(sources)).toEqual([]);
  },
);

test("the same check finds the stand-ins in the dev entry's bundle", () => {
  expect(standIns(sourcesOf('dev'))).toContain('/dev/fakes/billing.ts');
});

test('at most 1.8 MB of JavaScript loads before Today', () => {
  const bytes = Buffer.byteLength(startUpCode());
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(1_800_000);
});
