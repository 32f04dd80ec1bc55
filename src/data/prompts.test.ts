import { promptSchema } from '../../contract/content/prompt';
import { showsCrisisWording } from '../rules/crisis';
import { addDays } from '../rules/days';
import { categoriesOf, promptForDay } from '../rules/journal/prompts';
import { unlocked } from '../rules/limits';
import prompts from './prompts.json';

test('there are 120 different prompts in ten categories, one of each free', () => {
  expect(promptSchema.array().parse(prompts)).toHaveLength(120);
  expect(new Set(prompts.map(({ id }) => id)).size).toBe(120);
  expect(new Set(prompts.map(({ text }) => text)).size).toBe(120);
  expect(categoriesOf(prompts)).toHaveLength(10);
  expect(unlocked(false, prompts).map(({ category }) => category)).toEqual(categoriesOf(prompts));
});

test('each asks one short question', () => {
  expect(prompts.filter(({ text }) => !/^[^?!.]{20,100}\?$/.test(text))).toEqual([]);
});

test('none speaks of dying or of a way out', () => {
  const unsafe = /\b(die|dying|dead|death|suicide|kill|door|way out|burden)\b/i;
  expect(prompts.filter(({ text }) => unsafe.test(text) || showsCrisisWording(text))).toEqual([]);
});

test.each([false, true])(
  'the daily suggestion goes through every open prompt, paid: %s',
  (paid) => {
    const open = unlocked(paid, prompts);
    const suggested = open.map((_, offset) => promptForDay(addDays('2025-12-20', offset), open));
    expect(new Set(suggested)).toEqual(new Set(open));
  },
);
