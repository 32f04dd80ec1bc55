import { patternSchema } from '../../contract/content/pattern';
import { sessionSeconds } from '../rules/breathing';
import { PATTERNS } from './patterns';
import { MORNING_BREATH } from './routines';

test('there are nine valid patterns', () => {
  expect(new Set(PATTERNS.map((pattern) => patternSchema.parse(pattern).id)).size).toBe(9);
});

test.each(['stress', 'focus', 'sleep'])('%s has three patterns, the first free', (goal) => {
  const patterns = PATTERNS.filter((pattern) => pattern.goal === goal);
  expect(patterns.map(({ premium }) => premium)).toEqual([false, true, true]);
});

test("the morning's breath lasts the minute that it promises", () => {
  expect(sessionSeconds(MORNING_BREATH)).toBe(60);
});
