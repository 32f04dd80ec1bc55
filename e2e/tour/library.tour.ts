import quotes from '../../src/data/quotes.json';
import { tour } from '../support/tour';

const paid = { paid: true };
const at = '2025-06-14T08:00:00.000Z';
const reading = {
  positions: [
    { bookId: 'meditations', chapterId: '04', offset: 0, updatedAt: at },
    { bookId: 'handbook', chapterId: '07', offset: 9999, updatedAt: '2025-06-01T08:00:00.000Z' },
  ],
  savedQuotes: [
    {
      id: 'a-highlight',
      quoteId: null,
      text: 'The things in our control are free by nature. Nothing can stop them or trip them up.',
      author: 'Epictetus',
      source: 'Handbook 1',
      passage: { bookId: 'handbook', reference: '1' },
      day: '2025-06-14',
      savedAt: at,
      updatedAt: at,
    },
  ],
};

const quote = quotes.find(({ source }) => source === 'Meditations 7.7');
const passage = `/passage/meditations/7.7?quoteId=${quote.id}`;

const press = (name) => (tools) => tools.app.button(name).click();
const reach = (words) => (tools) => tools.app.text(words).last().scrollIntoViewIfNeeded();
const search = (words) => (tools) => tools.page.getByLabel('Search the books').fill(words);
const pickFirst = ({ page }) => page.getByTestId('paragraph').first().click();

tour([
  { name: 'library-new', path: '/library', shows: 'Start here' },
  { name: 'library', path: '/library', setup: paid, records: reading, shows: 'Continue reading' },
  { name: 'library-foot', path: '/library', steps: reach('Twelve Discourses'), shows: 'Seneca' },
  { name: 'book', path: '/book/handbook', shows: 'Start reading' },
  {
    name: 'book-locked-foot',
    path: '/book/letters',
    steps: reach('Perseus'),
    shows: 'Unlock with Hodie Plus',
  },
  { name: 'reader', path: '/book/handbook/01', records: reading, shows: 'free by nature' },
  {
    name: 'reader-end',
    path: '/book/handbook/02',
    steps: reach('Previous chapter'),
    shows: 'Next chapter',
  },
  { name: 'reader-care-note', path: '/book/meditations/05', setup: paid, shows: 'Get help now' },
  {
    name: 'reader-appearance',
    path: '/book/handbook/01',
    steps: press('Text size and theme'),
    shows: 'Size 18',
  },
  {
    name: 'reader-chapters',
    path: '/book/handbook/02',
    steps: press('Chapters'),
    shows: 'Passages',
  },
  {
    name: 'reader-sentences',
    path: '/book/handbook/01',
    async steps({ page }) {
      await pickFirst({ page });
      await page.getByRole('checkbox').first().click();
    },
    shows: 'Save highlight',
  },
  {
    name: 'reader-highlight',
    path: '/book/handbook/01',
    records: reading,
    steps: pickFirst,
    shows: 'Highlight more',
  },
  { name: 'passage', path: passage, setup: paid, shows: quote.text },
  { name: 'passage-locked', path: passage, shows: quote.text },
  { name: 'library-search', path: '/library/search', shows: 'Or try a theme' },
  {
    name: 'library-search-results',
    path: '/library/search',
    setup: paid,
    steps: search('anger'),
    shows: /\d+ results/,
  },
  {
    name: 'library-search-nothing',
    path: '/library/search',
    steps: search('telephone'),
    shows: 'Nothing found',
  },
]);
