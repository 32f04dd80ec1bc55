import { readdirSync, readFileSync } from 'node:fs';
import { exerciseSchema } from '../../contract/content/exercise';
import { EXERCISES } from './exercises';

const referencesIn = (bookId) =>
  readdirSync(`assets/books/${bookId}`)
    .flatMap((file) => [
      ...readFileSync(`assets/books/${bookId}/${file}`, 'utf8').matchAll(/^## (\S+)/gm),
    ])
    .map(([, reference]) => reference);

test('there are twelve exercises, and the first three are free', () => {
  expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(12);
  expect(EXERCISES.filter(({ premium }) => !premium)).toEqual(EXERCISES.slice(0, 3));
});

test.each(EXERCISES)('$title is valid, and links to a passage that we have', (exercise) => {
  expect(exerciseSchema.parse(exercise)).toEqual(exercise);
  expect(referencesIn(exercise.passage.bookId)).toContain(exercise.passage.reference);
});
