import fc from 'fast-check';
import { parseChapter } from './markdown';

const parse = (body) => parseChapter(body, 'Opening');
const leaves = ({ children }) =>
  children.flatMap((inline) => (inline.type === 'text' ? inline : leaves(inline)));

test('a paragraph belongs to the last ## heading, or to the chapter before there is one', () => {
  expect(parse('First.\n\n## 2.1 · On anger\n\nOne\nline.\n\n### Aside\n\nMore.')).toMatchObject([
    { type: 'paragraph', reference: 'Opening', text: 'First.', offset: 0 },
    { type: 'heading', reference: '2.1', text: '2.1 · On anger' },
    { type: 'paragraph', reference: '2.1', text: 'One line.', offset: 27 },
    { type: 'heading', reference: '2.1', text: 'Aside' },
    { type: 'paragraph', reference: '2.1', text: 'More.' },
  ]);
});

test('images are dropped, links keep only their words, and HTML stays text', () => {
  const blocks = parse('![a](/a.png)\n\nSee [this](/b)![c](/c.png) <b onclick="x()">now</b>.');
  expect(blocks).toMatchObject([{ text: 'See this <b onclick="x()">now</b>.' }]);
  expect(JSON.stringify(blocks)).not.toMatch(/\.png|"\/b"/);
});

test('lists and block quotes become inset paragraphs', () => {
  expect(parse('3. a\n4. b\n\n- c\n\n> d\n\n---\n\ne')).toMatchObject([
    { text: 'a', marker: '3.', inset: true },
    { text: 'b', marker: '4.', inset: true },
    { text: 'c', marker: '•', inset: true },
    { text: 'd', marker: undefined, inset: true },
    { text: 'e', marker: undefined, inset: false },
  ]);
});

test('in any Markdown, offsets rise and each run of text knows its place', () => {
  const pieces = [
    'a',
    'b c',
    ' ',
    '\n',
    '\n\n',
    '\r\n',
    '## ',
    '> ',
    '- ',
    '*',
    '**',
    '[',
    '](x)',
    '!',
    '&amp;',
    '\\',
  ];
  const bodies = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(bodies, (body) => {
      const blocks = parse(body);
      for (const block of blocks) {
        expect(block.offset).toBeLessThan(blocks[block.index + 1]?.offset ?? body.length);
        let text = '';
        for (const run of leaves(block)) {
          expect(run.start).toBe(text.length);
          text += run.text;
        }
        expect(text).toBe(block.text);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
