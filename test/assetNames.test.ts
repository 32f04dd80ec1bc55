import { readdirSync } from 'node:fs';

test('no two raw assets get the same resource name on Android', () => {
  const names = readdirSync('assets', { recursive: true })
    .filter((file) => /\.(mp4|m4a|md)$/.test(file))
    .map((file) => file.replace(/\.\w+$|-/g, '').toLowerCase());
  expect(names).toContain('scenes/rain');
  expect(names).toEqual([...new Set(names)]);
});
