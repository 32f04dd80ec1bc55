import { goal, task } from '../../test/planRecords';
import { describeStanding, describeTiming } from './tasks';

const TODAY = '2025-06-15';

test.each([
  ['2025-06-14', /^Was due yesterday$/],
  ['2025-06-16', /^Due tomorrow$/],
  ['2025-07-03', /^Due (3 Jul|Jul 3)$/],
  ['2024-07-03', /^Was due .* 2024$/],
])('a task due on %s', (dueDate, words) => {
  expect(describeTiming(task('Milk', { dueDate }), TODAY)).toMatch(words);
});

test.each([
  ['2025-06-14', /^The target was yesterday$/],
  ['2025-06-15', /^By today$/],
  ['2025-06-25', /· 10 days left$/],
])('a goal that aims for %s', (targetDate, words) => {
  expect(describeStanding(goal('Sail', { targetDate }), TODAY)).toMatch(words);
});
