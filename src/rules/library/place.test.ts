import { landingOffset, offsetAtScroll, scrollForOffset } from './place';

const blocks = [
  ['heading', 3],
  ['paragraph', 10],
  ['paragraph', 410],
  ['heading', 610],
  ['paragraph', 620],
].map(([type, offset], index) => ({ type, offset, index }));
const text = { blocks, length: 1000 };
const pageAt = (scale) => (index) => [100, 140, 540, 740, 780, 1200][index] * scale;

test('half way through a paragraph is still half way at twice the size', () => {
  const offset = offsetAtScroll(text, 340, pageAt(1));
  expect(offset).toBe(210);
  expect(scrollForOffset(text, offset, pageAt(2))).toBe(680);
});

test("the title is the chapter's start, and nothing lies past its end", () => {
  expect([-30, 99, 5000].map((y) => offsetAtScroll(text, y, pageAt(1)))).toEqual([0, 0, 1000]);
  expect(scrollForOffset(text, 0, pageAt(1))).toBe(0);
});

test('a link lands on the heading above its paragraph', () => {
  expect(blocks.map((block) => landingOffset(blocks, block))).toEqual([0, 0, 410, 610, 610]);
});
