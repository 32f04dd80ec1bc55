import { matchesIn, searchable, searchLibrary, searchTerms, snippetOf } from './search';

function search(query, texts, onSuicide = []) {
  const index = texts.map((text) => searchable({}, { onSuicide }, { text, reference: text }));
  return searchLibrary(index, searchTerms(query)).map(({ block }) => block.text);
}

const marked = (text, query) =>
  matchesIn(text, searchTerms(query)).map(({ start, end }) => text.slice(start, end));

test.each([
  ['死', '生死', ['死']],
  ['cafe', 'At the Café.', ['Café']],
  ['cafe', 'Straße, Cafe\u0301 and more', ['Cafe\u0301']],
  ["ELSE'S cup", 'Someone else’s cup.', ['else’s cup']],
  ['"time life"', 'Life takes time.', ['Life', 'time']],
  ['anger', 'A stranger was angered.', ['anger']],
  ['(a+', 'So (a+ is text.', ['(a+']],
])('%s is found and marked in %s', (query, text, marks) => {
  expect(search(query, ['Nothing here.', text])).toEqual([text]);
  expect(marked(text, query)).toEqual(marks);
});

test('a match starts a word, every word is needed, and no words find nothing', () => {
  for (const query of ['anger', 'danger zone', ' " '])
    expect(search(query, ['Danger'])).toEqual([]);
});

test('the exact phrase comes first, and passages on suicide last', () => {
  const texts = ['An open door.', 'The door is open.', 'Open doors.'];
  expect(search('open door', texts, ['An open door.'])).toEqual([...texts].reverse());
});

test('a snippet shows the match between whole words', () => {
  const filler = 'something '.repeat(40);
  expect(snippetOf(`${filler}needle ${filler}`, ['needle'])).toMatch(
    /^…(something )+needle( something)+…$/,
  );
});
