import { newEntry } from '../records/entry';
import { tagsIn, typedTagsSchema, withTags } from './tags';

test('typed tags are split at commas and tidied, and an overlong one is refused', () => {
  expect(typedTagsSchema.parse(' #work,, long   walks 、日記')).toEqual([
    'work',
    'long walks',
    '日記',
  ]);
  expect(typedTagsSchema.safeParse('x'.repeat(41)).success).toBe(false);
});

test('a tag is added once, as the journal already spells it', () => {
  expect(withTags(['work'], ['Work', 'family', 'new', 'NEW'], ['Family'])).toEqual([
    'work',
    'Family',
    'new',
  ]);
});

test('tags are offered by use, without those of deleted entries', () => {
  const entries = [{ tags: ['a', 'b'] }, { tags: ['b'] }, { tags: ['c'], deletedAt: 'once' }];
  expect(tagsIn(entries.map((fields) => newEntry(fields)))).toEqual(['b', 'a']);
});

test.each([
  ['#work #long walks #C#', ['work', 'long walks', 'C#']],
  ['عمل، بيت', ['عمل', 'بيت']],
  ['cafe\u0301', ['caf\u00e9']],
])('typing "%s" gives the tags %j', (typed, tags) => {
  expect(typedTagsSchema.parse(typed)).toEqual(tags);
});
