import { sampleProfile } from '../dev/sample/sampleRecords';
import { widgetSnapshot } from '../src/rules/widgetSnapshot';
import { habit } from './planRecords';

export const FIRST_DAY = '2025-06-15';

export const snapshotIn = (widgetMode, { profile, ...sources } = {}) =>
  widgetSnapshot(
    {
      profile: sampleProfile({ widgetMode, ...profile }),
      habits: [habit('Walk', '2025-01-01'), habit('**Read** <b>', '2025-01-02')],
      checks: new Map([[`walk/${FIRST_DAY}`, { done: true }]]),
      quoteFor: (day) => ({ text: `Begin at once, on ${day}.`, author: 'Seneca' }),
      ...sources,
    },
    FIRST_DAY,
  );

const MODES = [
  ['clock', snapshotIn('clock'), 'hodie://clock', ['16,436', 'days left', '43.8% lived']],
  ['quote', snapshotIn('quote'), 'hodie://today', [`Begin at once, on ${FIRST_DAY}.`, 'Seneca']],
  ['habits', snapshotIn('habits'), 'hodie://habits', ['Today', '1 of 2', 'Walk', '**Read** <b>']],
  ['invitation', null, 'hodie://today', ['Hodie', 'Take five minutes for today.']],
];

/** Every mode in both sizes and schemes, with all the words that it shows on the first day. */
export const WIDGET_CASES = MODES.flatMap(([mode, snapshot, link, shown]) =>
  ['small', 'medium'].flatMap((size) => {
    const words = mode === 'clock' && size === 'medium' ? ['Sunday', ...shown] : shown;
    return ['light', 'dark'].map((scheme) => ({ mode, size, scheme, snapshot, link, words }));
  }),
);

/** Every value under a key of this name, however deep. */
export const valuesOf = (name, tree) =>
  Object.entries(tree).flatMap(([key, value]) => {
    if (key === name) return [value];
    return value && typeof value === 'object' ? valuesOf(name, value) : [];
  });
