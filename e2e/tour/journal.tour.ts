import { newEntry } from '../../src/rules/records/entry';
import { settle } from '../support/accessChecks';
import { tour, WEEK } from '../support/tour';

const on = (day, fields) => newEntry(fields, new Date(`${day}T08:00:00Z`));
const deletedAt = '2025-06-14T10:00:00.000Z';

const records = {
  entries: [
    ...WEEK.entries.slice(2),
    ...WEEK.entries.slice(0, 2).map((entry) => ({ ...entry, deletedAt })),
    on('2025-06-14', { id: 'mood', mood: 5 }),
    on('2025-06-15', {
      id: 'answer',
      type: 'prompt',
      promptId: 'time-1',
      promptText: 'Which hour of today would you gladly live again?',
      body: 'The first one. Nobody else was up, and I drank my tea on the back step while the light came over the wall.\n\nI did nothing useful with it, and it was the best of the day.',
      mood: 4,
      tags: ['gratitude', 'home'],
    }),
  ],
};

const press =
  (...names) =>
  async ({ page }) => {
    for (const name of names) {
      const control = page
        .getByRole('button', { name })
        .or(page.getByRole('radio', { name }))
        .first();
      // A click during the entrance would scroll the page.
      await control.waitFor();
      await settle(page);
      await control.click();
    }
  };
const type =
  (label, text) =>
  ({ page }) =>
    page.getByLabel(label).fill(text);

const list = { path: '/journal', records };
const editor = { path: '/journal/answer', records };

tour([
  { name: 'journal-empty', path: '/journal', shows: 'No entries yet' },
  { name: 'journal', ...list, shows: 'Recently deleted' },
  { name: 'journal-calendar', ...list, steps: press('Calendar', /14 June.*entries/), shows: 'Sat' },
  { name: 'journal-search', ...list, steps: type('Search journal', 'cafe'), shows: 'found' },
  { name: 'journal-no-match', ...list, steps: type('Search journal', 'zebra'), shows: 'found' },
  { name: 'journal-filters', ...list, steps: press('Filters'), shows: 'Show entries' },
  { name: 'journal-chooser', ...list, steps: press('New'), shows: 'A blank page' },
  { name: 'journal-prompts', path: '/journal/prompts', shows: 'For today' },
  {
    name: 'journal-prompts-locked',
    path: '/journal/prompts',
    steps: press('Gratitude'),
    shows: 'Who made your day easier',
  },
  { name: 'journal-deleted', path: '/journal/deleted', records, shows: '29 days left' },
  { name: 'journal-deleted-empty', path: '/journal/deleted', shows: 'Nothing here' },
  { name: 'entry-new', path: '/journal/new', shows: 'Add tags' },
  { name: 'entry', ...editor, steps: type('Title', 'The back step'), shows: 'Saved' },
  { name: 'entry-date', ...editor, steps: press('change date'), shows: 'Set date' },
  { name: 'entry-tags', ...editor, steps: press('change tags'), shows: 'New tag' },
  {
    name: 'entry-full',
    path: '/journal/new',
    steps: type('Entry text', `${WEEK.entries[0].body}\n\n`.repeat(26)),
    shows: 'Saved',
  },
]);
