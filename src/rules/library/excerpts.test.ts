import { paragraphs } from '../../../test/bookText';
import { excerptOf, highlightsIn, locateExcerpt } from './excerpts';
import { cutAt } from './ranges';
import { sentencesOf } from './sentences';

const wordsAt = (text, ranges) => ranges.map(({ start, end }) => text.slice(start, end));

test.each([
  [['One.', 'Two?', 'Three!']],
  [['“Why?” you ask.', 'He said, “Go.”', 'So do I.', 'Then stop']],
  [['See 4.3 and Mr. Smith, or M. Aurelius.', 'Done.']],
])('sentences: %j', (sentences) => {
  const text = sentences.join(' ');
  expect(wordsAt(text, sentencesOf(text))).toEqual(sentences);
});

test('sentences in a script without spaces', () => {
  expect(wordsAt('生。死？', sentencesOf('生。死？'))).toEqual(['生。', '死？']);
});

test('the sentences of every bundled paragraph make it up exactly', () => {
  expect(paragraphs.filter(({ text }) => excerptOf(text, sentencesOf(text)) !== text)).toEqual([]);
});

test('sentences that are apart are joined by an ellipsis, and found again', () => {
  const text = 'One. Two. Three. Four.';
  const [one, two, , four] = sentencesOf(text);
  const excerpt = excerptOf(text, [one, two, four]);
  expect(excerpt).toBe('One. Two. … Four.');
  expect(wordsAt(text, locateExcerpt(text, excerpt))).toEqual(['One. Two.', 'Four.']);
  expect(locateExcerpt('Four. One. Two.', excerpt)).toEqual([]);
});

test('the same words in another passage are not marked', () => {
  const saved = ['1', '2'].map((reference) => ({ text: 'Be kind.', passage: { reference } }));
  const block = { type: 'paragraph', reference: '2', text: 'Listen. Be kind.' };
  expect(highlightsIn(block, saved)).toEqual([saved[1]]);
});

test('overlapping marks cut a run of text without losing any of it', () => {
  const marks = [
    { start: 0, end: 4 },
    { start: 3, end: 5 },
    { start: 4, end: 9 },
  ];
  expect(wordsAt('abcdefghi', cutAt({ start: 1, end: 7 }, marks))).toEqual(['bc', 'd', 'e', 'fg']);
});
