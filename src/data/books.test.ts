import { readdirSync } from 'node:fs';
import { chapters, paragraphs } from '../../test/bookText';
import { bundledBooks } from './books';

const referencesIn = (blocks) => [...new Set(blocks.map(({ reference }) => reference))];
const inOrder = new Intl.Collator('en', { numeric: true }).compare;

test.each([
  ['handbook', 53],
  ['meditations', 486],
  ['shortness-of-life', 20],
  ['peace-of-mind', 17],
  ['letters', 20],
  ['discourses', 12],
])('%s has text under each of its %i references, in order', (id, count) => {
  const references = referencesIn(paragraphs.filter(({ book }) => book.id === id));
  expect(references).toHaveLength(count);
  expect(references).toEqual([...references].sort(inOrder));
});

test('only the Handbook is free', () => {
  expect(bundledBooks.filter(({ premium }) => !premium)).toMatchObject([{ id: 'handbook' }]);
});

test('every chapter file is listed', () => {
  const files = readdirSync('assets/books', { recursive: true }).filter((f) => f.endsWith('.md'));
  expect(chapters.map(({ chapter }) => chapter.file).sort()).toEqual(files.sort());
});

test.each(chapters)(
  '$chapter.file is as listed, and loses no text',
  ({ chapter, body, blocks }) => {
    expect(chapter).toMatchObject({ length: body.length, references: referencesIn(blocks) });
    expect(chapter.references).toEqual(expect.arrayContaining(chapter.onSuicide));
    const lines = blocks.map(({ type, text }) => (type === 'heading' ? `## ${text}` : text));
    expect(lines.join('\n\n')).toBe(body.trimEnd());
    expect(blocks.filter(({ text, offset }) => !body.startsWith(text, offset))).toEqual([]);
  },
);
