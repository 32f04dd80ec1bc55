import { ACTIVITY_LOG_LIMIT } from '../../contract/activity';
import { openTestCore } from '../../test/testCore';

test('the log keeps the newest lines, and nothing of what an error says', async () => {
  const { activity, database, values } = await openTestCore(() => ({}));
  for (let count = 0; count < ACTIVITY_LOG_LIMIT + 5; count++) activity.log('habit_checked');
  activity.logCrash(new TypeError('my secret is 4:12:34'));
  await database.settled();

  const [crash, ...events] = activity.entries();
  expect(events).toHaveLength(ACTIVITY_LOG_LIMIT - 1);
  expect(crash.errorType).toBe('TypeError');
  expect(crash.frames.length).toBeGreaterThan(0);
  expect(crash.frames).not.toContainEqual({ line: 12, column: 34 });
  expect([...values.values()].join()).not.toContain('secret');
});
