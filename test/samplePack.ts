export const PACK_QUOTE = {
  id: 'delay',
  premium: false,
  text: 'The best cure for anger is to wait.',
  author: 'Seneca',
  source: 'On Anger 2.29',
  dayIndex: null,
  passage: { bookId: 'on-anger', reference: '2.29' },
};

const PACK_BOOK = {
  id: 'on-anger',
  premium: false,
  title: 'On Anger',
  author: 'Seneca',
  introduction: 'How to keep your temper.',
  credit: 'A sample.',
  chapters: [
    {
      id: 'cure',
      title: 'The cure',
      treatsSuicide: false,
      body: `## 2.29\n\n${PACK_QUOTE.text} Its first rush is the worst of it.`,
    },
  ],
};

export const PACK_SCENE = {
  id: 'lake',
  premium: false,
  title: 'Lake at dusk',
  posterAsset: 'scenes/lake.jpg',
  videoAsset: 'scenes/lake.mp4',
  audioAsset: 'scenes/lake.m4a',
};

/** A pack as its author writes it, before its `files` are filled in. */
export const draftPack = (changes = {}) => ({
  format: 1,
  version: 1,
  quotes: [PACK_QUOTE],
  books: [PACK_BOOK],
  scenes: [PACK_SCENE],
  ...changes,
});
