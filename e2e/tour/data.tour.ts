import { sampleProfile } from '../../dev/sample/sampleRecords';
import { derivedId } from '../../src/rules/transfer/derivedId';
import { exportOf } from '../../test/exportOf';
import { DAY_ONE_ENTRY, DAYLIO, daylioOf, dayOneOf, LOOP_FILES, zipOf } from '../../test/otherApps';
import { FULL, tour, WEEK } from '../support/tour';
import { chooseFile, downloadExport } from '../support/transfer';

const path = '/settings/data';
const choosing =
  (makeFile) =>
  ({ page }) =>
    chooseFile(page, makeFile());
const beforeOnboarding = { path: '/restore', records: { profile: [] } };

const [first] = WEEK.entries;
const edited = { ...first, body: `${first.body.slice(0, 200)} Later I saw it differently.` };
const importedOnce = [{ id: derivedId('day-one', DAY_ONE_ENTRY.uuid), updatedAt: first.updatedAt }];

async function importDaylio({ app, page }) {
  await chooseFile(page, DAYLIO);
  await app.button('Import').click();
}

tour([
  { name: 'data', path, shows: 'Take it all with you' },
  { name: 'data-exported', path, steps: ({ page }) => downloadExport(page), shows: 'no password' },
  { name: 'data-imported', path, steps: importDaylio, shows: 'Imported 4 entries' },
  {
    name: 'data-working',
    path,
    async steps({ app, page }) {
      await chooseFile(page, DAYLIO);
      await app.button('Import').waitFor();
      // Storage that never answers holds the progress on the screen.
      await page.evaluate(
        () => void Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} }),
      );
      await app.button('Import').click();
    },
    shows: 'Bringing it in',
  },
  {
    name: 'data-refused',
    path,
    steps: choosing(() => daylioOf('2024-02-30,,,08:00,good,,,')),
    shows: 'row 2',
  },
  {
    name: 'data-dates',
    path,
    steps: choosing(() => daylioOf('01/02/2024,,,08:00,good,,,')),
    shows: 'Which date is it?',
  },
  { name: 'data-daylio', path, steps: choosing(() => DAYLIO), shows: 'Your own moods' },
  {
    name: 'data-loop',
    path,
    steps: choosing(() => zipOf('Loop Habits CSV 2025-06-15.zip', LOOP_FILES)),
    shows: 'not weekdays',
  },
  {
    name: 'data-day-one-again',
    path,
    values: [['hodie/imported/all/0', JSON.stringify(importedOnce)]],
    steps: choosing(() => dayOneOf(DAY_ONE_ENTRY)),
    shows: 'Bring back what I deleted',
  },
  {
    name: 'data-conflicts',
    path,
    records: WEEK,
    steps: choosing(() =>
      exportOf({
        profile: [sampleProfile({ lifespanYears: 90, theme: 'olive', reminderTime: '07:30' })],
        entries: [edited],
      }),
    ),
    shows: 'Which profile to keep',
  },
  { name: 'restore', ...beforeOnboarding, shows: 'Pick up where you left off' },
  {
    name: 'restore-preview',
    ...beforeOnboarding,
    steps: choosing(() => exportOf(FULL)),
    shows: 'Your profile',
  },
]);
