import { TODAY } from '../support/app';
import { conversation, FAILED_REQUESTS, test } from '../support/server';
import { tour } from '../support/tour';

test.use({ expectedConsole: FAILED_REQUESTS });

const TEXTS = [
  "I have a review tomorrow and I can't stop rehearsing it.",
  'That sounds tiring, to live through it many times before it has come. Which part do you go back to most?',
  'What she will think of me.',
  'Her opinion is hers to form. How honestly you prepare is yours. What would enough preparation look like tonight?',
];
const chatting = { path: '/chat', signedIn: true, records: { chat: conversation(TEXTS) } };
const tap =
  (...names) =>
  async ({ app }) => {
    for (const name of names) await app.button(name).last().click();
  };

tour(
  [
    { name: 'chat-consent', path: '/chat', shows: 'Your messages are sent' },
    { name: 'chat-empty', path: '/chat', signedIn: true, shows: 'What is on your mind?' },
    { name: 'chat', ...chatting, shows: 'enough preparation' },
    {
      name: 'chat-waiting',
      ...chatting,
      records: { chat: conversation(TEXTS, { from: `${TODAY}T07:55:00Z`, minutesApart: 18 }) },
      async steps({ app }) {
        await app.holdNext('/chat');
        await app.say('One page of notes, I think.');
        await app.messageBox.fill('And then an early night, if I can put the phone down for once.');
      },
      shows: 'Waiting for a reply',
    },
    {
      name: 'chat-limit',
      ...chatting,
      async steps({ app }) {
        const held = await app.holdNext('/chat');
        await app.say('One page of notes, I think.');
        await (await held()).fulfill({ status: 429 });
      },
      shows: 'There will be more tomorrow.',
    },
    {
      name: 'chat-offline',
      ...chatting,
      async steps({ app }) {
        const held = await app.holdNext('/chat');
        await app.say('One page of notes, I think.');
        const call = await held();
        await app.setServerAway(true);
        await call.abort();
      },
      shows: 'Chat needs a connection.',
    },
    {
      name: 'chat-crisis',
      ...chatting,
      steps: ({ app }) => app.say("I don't want to wake up tomorrow."),
      shows: 'scripted reply',
    },
    {
      name: 'chat-reply',
      ...chatting,
      steps: tap('Save or report this reply'),
      shows: 'Save to journal',
    },
    { name: 'chat-not-set-up', path: '/chat', build: 'production', shows: 'Chat is not set up' },
    { name: 'help', path: '/help', shows: 'Samaritans' },
    { name: 'sign-in', path: '/sign-in', shows: 'There is no password.' },
    {
      name: 'sign-in-code',
      path: '/sign-in',
      async steps({ app, page }) {
        await app.requestCode();
        await page.getByRole('textbox', { name: 'Code' }).fill('4817');
        await app.button('Sign in').click();
      },
      shows: '6 digits',
    },
    {
      name: 'feedback',
      path: '/feedback',
      steps: ({ page }) => page.getByRole('radio', { name: '4 stars' }).click(),
      shows: 'Rating',
    },
    {
      name: 'feedback-report',
      ...chatting,
      steps: tap('Save or report this reply', 'Report this reply'),
      shows: 'Your report',
    },
    {
      name: 'feedback-queued',
      path: '/feedback',
      async steps({ app, page }) {
        await page.getByRole('textbox', { name: 'Your feedback' }).fill('The clock helps.');
        await app.button('Send').click();
      },
      shows: 'Thank you',
    },
  ],
  test,
);
