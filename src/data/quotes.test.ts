import { quoteSchema } from '../../contract/content/quote';
import { paragraphs } from '../../test/bookText';
import { citation, passageTreatsSuicide } from '../rules/library/book';
import quotes from './quotes.json';

const paragraphOf = ({ passage, text }) =>
  paragraphs.find(
    (each) =>
      each.book.id === passage.bookId &&
      each.reference === passage.reference &&
      each.text.includes(text),
  );

const idsWhere = (isWrong) => quotes.filter(isWrong).map(({ id }) => id);

test('there is a free quote of its own for each day of a leap year', () => {
  expect(quoteSchema.array().parse(quotes)).toHaveLength(366);
  expect(new Set(quotes.map(({ id }) => id)).size).toBe(366);
  expect(idsWhere(({ dayIndex, premium }, position) => dayIndex !== position || premium)).toEqual(
    [],
  );
  expect(idsWhere((a) => quotes.some((b) => a !== b && b.text.includes(a.text)))).toEqual([]);
});

test('every quote is an exact excerpt of the passage that it cites', () => {
  expect(idsWhere((quote) => !paragraphOf(quote))).toEqual([]);
  for (const quote of quotes) {
    const { book, reference } = paragraphOf(quote);
    expect(quote).toMatchObject({ author: book.author, source: citation(book, reference) });
  }
});

test('no quote comes from a passage on suicide', () => {
  expect(
    idsWhere((quote) => passageTreatsSuicide(paragraphOf(quote).chapter, quote.passage.reference)),
  ).toEqual([]);
});

test('a quote is whole sentences, of at most 240 characters', () => {
  expect(idsWhere(({ text }) => text.length > 240 || !/^[A-Z].*[.?]”?$/.test(text))).toEqual([]);
});

test('no author runs more than three days in a row, also over New Year', () => {
  // The first quote falls on day 366, so a common year goes without it.
  for (const year of [quotes, quotes.slice(1)]) {
    const authorOn = (day) => year[day % year.length].author;
    expect(
      year.filter(({ author }, day) => [1, 2, 3].every((on) => authorOn(day + on) === author)),
    ).toEqual([]);
  }
});
