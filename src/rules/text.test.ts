import fc from 'fast-check';
import { foldForSearch, preview, splitText } from './text';

const EMOJI = ['😀', '👍🏽', '👨‍👩‍👧', '🇬🇷', '1️⃣', '❤️'];

test.each(EMOJI)('a preview never splits %s', (emoji) => {
  for (let limit = 3; limit < 3 + emoji.length; limit++)
    expect(preview(`abc${emoji} and on`, limit)).toBe('abc…');
  expect(preview(`abc${emoji} and on`, 3 + emoji.length)).toBe(`abc${emoji}…`);
});

test('split text joins to the whole, within the limit, in whole characters', () => {
  const characters = (text) =>
    [...new Intl.Segmenter().segment(text)].map(({ segment }) => segment);
  const text = fc.string({
    unit: fc.constantFrom('a', ' ', '\n', '死', 'e\u0301', ...EMOJI),
    maxLength: 200,
    size: 'max',
  });
  const property = fc.property(text, fc.integer({ min: 10, max: 60 }), (whole, limit) => {
    const parts = splitText(whole, limit);
    expect(parts.filter((part) => part.length > limit)).toEqual([]);
    expect(parts.flatMap(characters)).toEqual(characters(whole));
  });
  fc.assert(property, { seed: 2 });
});

test('folding drops case and accents, and keeps other scripts', () => {
  expect(foldForSearch('Café STRAßE Søren İ λόγος don’t 生死')).toBe(
    "cafe strasse soren i λογοσ don't 生死",
  );
});

test('pointed Hebrew folds to its plain letters', () => {
  expect(foldForSearch('שָׁלוֹם')).toBe('שלום');
});
