import { exerciseSchema } from '../../contract/content/exercise';
import { paragraphs } from '../../test/bookText';
import { citation, passageTreatsSuicide } from '../rules/library/book';
import { EXERCISES } from './exercises';

test('there are twelve exercises, and the first three are free', () => {
  expect(exerciseSchema.array().parse(EXERCISES)).toEqual(EXERCISES);
  expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(12);
  expect(EXERCISES.filter(({ premium }) => !premium)).toEqual(EXERCISES.slice(0, 3));
});

test.each(EXERCISES)('$title cites a real passage, and none on suicide', ({ passage, source }) => {
  const { book, chapter, reference } = paragraphs.find(
    (each) => each.book.id === passage.bookId && each.reference === passage.reference,
  );
  expect(source).toBe(`${book.author}, ${citation(book, reference)}`);
  expect(passageTreatsSuicide(chapter, reference)).toBe(false);
});
