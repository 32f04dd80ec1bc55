import { randomUUID } from 'node:crypto';
import { chatBodySchema } from '../../contract/api';
import { threadRows, turnsToSend } from './conversation';

const hourEnds = (minutes) =>
  threadRows(
    minutes.map((minute) => ({ createdAt: new Date(minute * 60_000).toISOString() })),
  ).flatMap(({ endsHour }, place) => (endsHour ? minutes[place] : []));

test('each hour of unbroken chat is marked, and a break starts the count anew', () => {
  expect(hourEnds([0, 20, 40, 59, 61, 80, 100, 120])).toEqual([61, 120]);
  expect(hourEnds([0, 20, 55, 70, 90, 115])).toEqual([115]);
});

test('a restored thread with blank and overlong texts still makes a valid request', () => {
  const earlier = [' ', '🌿'.repeat(5000)].map((text) => ({ role: 'user', status: 'sent', text }));
  const body = { id: randomUUID(), timeZone: 'UTC', messages: turnsToSend(earlier, 'Hello') };
  expect(chatBodySchema.parse(body).messages).toHaveLength(2);
});
