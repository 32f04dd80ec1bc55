import { tour, WEEK } from '../support/tour';

tour([
  { name: 'today-empty', path: '/today', shows: '15 June' },
  { name: 'today', path: '/today', records: WEEK, shows: '15 June' },
  {
    name: 'today-foot',
    path: '/today',
    records: WEEK,
    steps: ({ app }) => app.button('Chat').scrollIntoViewIfNeeded(),
    shows: 'Chat',
  },
  { name: 'settings', path: '/settings', setup: {}, shows: 'Terracotta' },
  {
    name: 'settings-foot',
    path: '/settings',
    setup: {},
    steps: ({ app }) => app.text('Latin for today').scrollIntoViewIfNeeded(),
    shows: 'Send feedback',
  },
  { name: 'paywall', path: '/paywall', setup: {}, shows: 'Yearly' },
  { name: 'paywall-paid', path: '/paywall', setup: { paid: true }, shows: 'paid until' },
  { name: 'paywall-no-store', path: '/paywall', shows: "Purchases aren't available" },
  { name: 'unknown-link', path: '/nowhere', shows: "This page isn't here" },
  { name: 'storage-unreadable', path: '/today', setup: { readsFail: true }, shows: 'Retry' },
  {
    name: 'storage-damaged',
    path: '/today',
    values: [['hodie/entries/2025-01/0', '[{"id']],
    shows: 'set aside',
  },
]);
