import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { nextMidnight } from '../src/chat/midnight';

const CASES = [
  ['just before midnight', 'UTC', '2026-01-10T23:59:59.999Z', '2026-01-11T00:00Z'],
  ['at midnight', 'UTC', '2026-01-11T00:00Z', '2026-01-12T00:00Z'],
  ['after the clock is set back', 'UTC', '2026-01-09T12:00Z', '2026-01-10T00:00Z'],
  ['under an older name', 'Asia/Calcutta', '2026-01-10T12:00Z', '2026-01-10T18:30Z'],
  ['at 14 hours ahead', 'Pacific/Kiritimati', '2026-01-10T12:00Z', '2026-01-11T10:00Z'],
  ['on a 23-hour day', 'Europe/Rome', '2026-03-28T23:00Z', '2026-03-29T22:00Z'],
  ['on a 25-hour day', 'Europe/Rome', '2026-10-24T22:00Z', '2026-10-25T23:00Z'],
  ['where 00:00 is skipped', 'America/Santiago', '2024-09-07T16:00Z', '2024-09-08T04:00Z'],
] as const;

describe('the next midnight', () => {
  for (const [name, zone, now, midnight] of CASES) {
    it(`is found ${name}`, () => {
      assert.deepEqual(nextMidnight(zone, Date.parse(now)), new Date(midnight));
    });
  }
});
