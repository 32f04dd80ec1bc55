import { sampleProfile } from '../../dev/sample/sampleRecords';
import { openScene } from '../support/scenes';
import { tour } from '../support/tour';

const silent = { profile: [{ ...sampleProfile(), soundsOn: false }] };

async function setTimer({ page }, title) {
  await openScene(page, title);
  await page.getByRole('radio', { name: '10 minutes' }).dispatchEvent('click');
}

tour([
  { name: 'moments', path: '/moments', shows: 'Forest morning' },
  { name: 'scene', path: '/moments', steps: setTimer, shows: '10 min left' },
  {
    name: 'scene-sounds-off',
    path: '/moments',
    records: silent,
    steps: ({ page }) => openScene(page, 'Shore'),
    shows: 'Sounds are off',
  },
  {
    name: 'scene-ended',
    path: '/moments',
    records: silent,
    async steps({ page }) {
      await setTimer({ page }, 'Shore');
      await page.clock.fastForward('10:01');
    },
    shows: 'saved to Mementos',
  },
  {
    name: 'scene-failed',
    path: '/moments',
    async steps({ page }) {
      await page.route(/\.m4a$/, (route) => route.fulfill({ body: 'Not a sound' }));
      await openScene(page);
    },
    shows: "couldn't be played",
  },
  {
    name: 'scene-sound-picker',
    path: '/breathe/box',
    setup: { paid: true },
    steps: ({ app }) => app.button('Scene sound: none').click(),
    shows: 'Summer night',
  },
  {
    name: 'settings-content',
    path: '/settings',
    setup: {},
    steps: ({ app }) => app.button(/^Check for new content/).scrollIntoViewIfNeeded(),
    shows: 'Check for new content',
  },
]);
