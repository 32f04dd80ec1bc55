import { sampleProfile } from '../../dev/sample/sampleRecords';
import { marked } from '../../test/planRecords';
import { TODAY } from '../support/app';
import { FULL, tour, WEEK } from '../support/tour';

const ONE_DONE = { ...WEEK, checks: marked(WEEK.habits[0].id, [TODAY]) };

const reminding = (permission) => ({
  path: '/settings',
  setup: { permission },
  records: { profile: [sampleProfile({ reminderTime: '07:30' })] },
});

const widget = (widgetMode, records) => ({
  path: '/clock',
  setup: {},
  records: { ...records, profile: [sampleProfile({ widgetMode })] },
  steps: ({ app }) => app.text('To add one').evaluate((element) => element.scrollIntoView()),
  shows: 'To add one',
});

tour([
  { name: 'reminders-on', ...reminding('granted'), shows: 'Reminder time' },
  { name: 'reminders-denied', ...reminding('denied'), shows: 'Open system settings' },
  { name: 'reminders-browser', path: '/habits/new', shows: 'Reminders need the phone app' },
  { name: 'widget-clock', ...widget('clock') },
  { name: 'widget-quote', ...widget('quote') },
  { name: 'widget-habits', ...widget('habits', ONE_DONE) },
  { name: 'widget-habits-many', ...widget('habits', FULL) },
  { name: 'widget-habits-empty', ...widget('habits') },
]);
