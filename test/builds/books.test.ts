import { readFileSync } from 'node:fs';
import quotes from '../../src/data/quotes.json';
import { chapters, paragraphs } from '../bookText';
import { startUpCode } from './bundles';

// Plain letters, which a minifier leaves as they are, and too many of them to recur by chance.
const PHRASE = /[a-z ,]{50}/g;

test('no book text beyond the quotes is in the start-up code', () => {
  const prose = startUpCode()
    .match(/[a-z ,]{50,}/g)
    .join('\n');
  const found = paragraphs
    .flatMap(({ text }) => text.match(PHRASE) ?? [])
    .filter((phrase) => prose.includes(phrase));
  expect(found.length).toBeGreaterThan(100);
  expect(found.filter((phrase) => !quotes.some(({ text }) => text.includes(phrase)))).toEqual([]);
});

test('nor is the Markdown renderer', () => {
  expect(startUpCode().includes('react-native-markdown-display')).toBe(false);
});

test.each(['ios', 'android'])('every chapter ships with the %s app as a file', (platform) => {
  const { fileMetadata } = JSON.parse(readFileSync('build/phones/metadata.json', 'utf8'));
  const shipped = fileMetadata[platform].assets
    .filter(({ ext }) => ext === 'md')
    .map(({ path }) => readFileSync(`build/phones/${path}`, 'utf8'));
  const missing = chapters.filter(({ body }) => !shipped.includes(body));
  expect(missing.map(({ chapter }) => chapter.file)).toEqual([]);
});
