import { sampleProfile } from '../../dev/sample/sampleRecords';
import { expect } from '../support/app';
import { FRESH, onboardToStep } from '../support/onboarding';
import { FULL, tour, WEEK } from '../support/tour';

const scrollTo =
  (words) =>
  ({ app }) =>
    app.text(words).evaluate((element) => element.scrollIntoView());

const welcome = { path: '/', records: FRESH, setup: {} };

tour([
  { name: 'onboarding-birth', ...welcome, shows: 'Welcome to Hodie' },
  {
    name: 'onboarding-lifespan',
    ...welcome,
    steps: (visit) => onboardToStep(visit, 2),
    shows: 'How long a life?',
  },
  {
    name: 'onboarding-reminder',
    ...welcome,
    async steps(visit) {
      await onboardToStep(visit, 3);
      await visit.page.getByRole('switch', { name: 'Daily reminder' }).click();
    },
    shows: 'Reminder time',
  },
  {
    name: 'onboarding-weeks',
    ...welcome,
    async steps(visit) {
      await onboardToStep(visit, 4);
      await expect(visit.page.locator('[aria-busy=true]')).toHaveCount(0);
    },
    shows: '1,826 weeks so far',
  },
  { name: 'clock', path: '/clock', records: FULL, shows: '43.8%' },
  { name: 'clock-foot', path: '/clock', steps: scrollTo('Revisit a week'), shows: 'Show on Today' },
  {
    name: 'clock-bonus',
    path: '/clock',
    records: { profile: [sampleProfile({ birthDate: '1941-11-02' })] },
    shows: 'Bonus days',
  },
  {
    name: 'clock-edit-errors',
    path: '/clock/edit',
    async steps({ app, page }) {
      await page.getByLabel('Birth date').fill('1900-06-15');
      await page.getByLabel('Expected lifespan').fill('12');
      await app.button('Save').click();
    },
    shows: 'within the last 120 years',
  },
  { name: 'clock-year', path: '/clock/age/34', records: WEEK, shows: 'Age 34' },
  {
    name: 'clock-years',
    path: '/clock/age/35',
    records: FULL,
    steps: ({ app }) => app.button('Age 35 · 2025').click(),
    shows: '2020',
  },
  { name: 'mementos-empty', path: '/mementos', shows: 'Your days will gather here' },
  { name: 'mementos', path: '/mementos', records: FULL, shows: '1 year ago' },
  {
    name: 'mementos-on-this-day',
    path: '/mementos/on-this-day',
    records: FULL,
    shows: 'June 2023',
  },
  { name: 'mementos-week', path: '/mementos/week/2025-06-06', records: WEEK, shows: 'June 2025' },
  {
    name: 'mementos-quote',
    path: `/mementos/quote/${WEEK.savedQuotes[0].id}`,
    records: WEEK,
    shows: 'Read the passage',
  },
  {
    name: 'mementos-session',
    path: `/mementos/practice/${WEEK.practice[0].id}`,
    records: WEEK,
    shows: 'spent',
  },
  { name: 'insights-empty', path: '/insights', shows: 'Nothing to draw yet' },
  { name: 'insights', path: '/insights', records: FULL, shows: 'Dec' },
  {
    name: 'insights-foot',
    path: '/insights',
    records: FULL,
    async steps(visit) {
      await expect(visit.app.text('causes the other')).toBeVisible();
      await scrollTo('Practice by week')(visit);
    },
    shows: 'this week',
  },
  {
    name: 'insights-first-week',
    path: '/insights',
    records: WEEK,
    steps: scrollTo('Not enough days yet'),
    shows: 'this week',
  },
]);
