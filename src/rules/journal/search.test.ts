import { monthOf } from '../days';
import { newEntry } from '../records/entry';
import { excerpt, splitAtMatch } from './excerpt';
import { filtersSchema, findEntries, NO_FILTERS, searchWords } from './search';

const entries = [
  { id: 'old', day: '2023-12-31', body: '生死を考える', mood: 2 },
  { id: 'title', day: '2025-06-01', title: 'Café Müller', tags: ['work'], mood: 4 },
  { id: 'asked', day: '2025-06-14', type: 'prompt', promptText: 'What is enough?', mood: 4 },
  { id: 'tagged', day: '2025-05-02', body: 'A walk to the cafe', tags: ['Santé', 'work'] },
  { id: 'deleted', day: '2025-06-10', body: 'cafe', deletedAt: '2025-06-11T00:00:00.000Z' },
].map((fields) => newEntry(fields));

const months = {
  periods: ['2025-06', '2025-05', '2023-12'],
  inPeriod: (month) => entries.filter(({ day }) => monthOf(day) === month),
  isLoaded: () => true,
};
const everything = { words: [], filters: NO_FILTERS };

test.each([
  ['', {}, ['asked', 'title', 'tagged', 'old']],
  ['死', {}, ['old']],
  ['CAFE', {}, ['title', 'tagged']],
  ['cafe  walk ', {}, ['tagged']],
  ['"to the café" walk', {}, ['tagged']],
  ['“walk to', {}, ['tagged']],
  ['"cafe walk"', {}, []],
  ['enough', {}, ['asked']],
  ['#sante', {}, ['tagged']],
  ['.*', {}, []],
  ['cafe', { moods: [4, 5] }, ['title']],
  ['', { tags: ['work'], to: '2025-05-02' }, ['tagged']],
  ['', { types: ['prompt'] }, ['asked']],
  ['', { from: '2025-06-01', to: '2025-06-13' }, ['title']],
])('searching "%s" with %j finds %j', (query, filters, ids) => {
  const search = { words: searchWords(query), filters: { ...NO_FILTERS, ...filters } };
  expect(findEntries(months, search).entries.map(({ id }) => id)).toEqual(ids);
});

test('a page reads no further back than it needs', () => {
  const inPeriod = jest.fn(months.inPeriod);
  expect(findEntries({ ...months, inPeriod }, everything, 1).rest).toBe('more');
  expect(inPeriod.mock.calls).toEqual([['2025-06']]);
  expect(findEntries(months, everything, 4).rest).toBe('none');
});

test('the list stops at a month that is still loading, rather than leave a gap', () => {
  const found = findEntries({ ...months, isLoaded: (month) => month !== '2025-05' }, everything);
  expect(found).toMatchObject({ entries: [{ id: 'asked' }, { id: 'title' }], rest: 'loading' });
});

test('dates in the wrong order are refused beside the second', () => {
  const { error } = filtersSchema.safeParse({ ...NO_FILTERS, from: '2025/6/2', to: '2025-06-01' });
  expect(error.issues.map(({ path }) => path)).toEqual([['to']]);
});

test.each([
  ['Die Straße zum Café.', 'cafe', ['Die Straße zum ', 'Café', '.']],
  ['🌿 Cafe\u0301 🌿', 'cafe', ['🌿 ', 'Cafe\u0301', ' 🌿']],
  ['생각과 삶', '삶', ['생각과 ', '삶', '']],
  ['Nothing', 'cafe', ['', '', 'Nothing']],
])('a match in "%s" is marked where it was written', (text, query, parts) => {
  expect(splitAtMatch(text, searchWords(query))).toEqual(parts);
});

test('an excerpt opens shortly before the match, at a whole word or character', () => {
  expect(excerpt(`${'Lorem ipsum. '.repeat(900)}At the Café.`, ['cafe'])).toBe(
    '…Lorem ipsum. At the Café.',
  );
  expect(excerpt(`${'👨‍👩‍👧‍👦'.repeat(9)}生死`, ['死'])).toBe('…👨‍👩‍👧‍👦生死');
});
