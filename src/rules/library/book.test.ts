import { bookSchema } from '../../../contract/content/book';
import { bookToContinue, citation, describeProgress, progressIn, readingTime } from './book';

const chapter = (id, length) => ({ id, title: id, treatsSuicide: false, body: 'x'.repeat(length) });
const book = (id) => ({
  id,
  premium: false,
  title: 'On Anger',
  author: 'Seneca',
  introduction: 'About anger.',
  credit: 'Ours.',
  chapters: [chapter('one', 1000), chapter('two', 3000)],
});

test.each([
  ['one', 0, 'Just begun'],
  ['two', 1000, '50% read'],
  ['two', 2999, '99% read'],
  ['two', 3000, 'Finished'],
  ['one', 99_999, '25% read'],
])('chapter %s at %i is "%s"', (chapterId, offset, words) => {
  expect(describeProgress(progressIn(book('a'), { chapterId, offset }))).toBe(words);
});

test('the book to continue is the latest that is still there and unfinished', () => {
  const positions = [
    ['older', 'one', 5],
    ['wanted', 'one', 5],
    ['finished', 'two', 3000],
    ['rewritten', 'lost', 5],
    ['gone', 'one', 5],
  ].map(([bookId, chapterId, offset], day) => ({
    bookId,
    chapterId,
    offset,
    updatedAt: `2025-01-1${day}`,
  }));
  const books = ['older', 'wanted', 'finished', 'rewritten'].map(book);
  expect(bookToContinue(books, positions).book.id).toBe('wanted');
});

test('reading times and citations', () => {
  expect([1, 72_000, 78_000].map(readingTime)).toEqual(['1 min', '1 h', '1 h 5 min']);
  expect(citation(book('a'), '2.1')).toBe('On Anger 2.1');
  expect(citation(book('a'), 'Preface')).toBe('On Anger, Preface');
});

test('a pack may not give two chapters one id', () => {
  expect(bookSchema.safeParse(book('a')).success).toBe(true);
  const chapters = [chapter('one', 1), chapter('one', 1)];
  expect(bookSchema.safeParse({ ...book('a'), chapters }).success).toBe(false);
});
