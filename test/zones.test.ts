import { inZone, ZONES } from './zones';

const hourAtNoonUtc = () => new Date('2024-01-15T12:00:00Z').getHours();

test('a body runs in its zone, also across an await, and the zone is put back', async () => {
  const before = hourAtNoonUtc();
  const later = async () => {
    await Promise.resolve();
    return hourAtNoonUtc();
  };
  expect(inZone('Asia/Tokyo', hourAtNoonUtc)).toBe(21);
  expect(await inZone('America/Los_Angeles', later)).toBe(4);
  expect(hourAtNoonUtc()).toBe(before);
});

test('every listed zone has an offset of its own', () => {
  const offset = () => new Date('2024-01-15T12:00:00Z').getTimezoneOffset();
  expect(new Set(ZONES.map((zone) => inZone(zone, offset))).size).toBe(ZONES.length);
});

test('an unknown zone is refused', () => {
  expect(() => inZone('Mars/Olympus', hourAtNoonUtc)).toThrow('Mars/Olympus');
});
