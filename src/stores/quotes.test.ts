import { createStore } from 'zustand/vanilla';
import { openTestCore } from '../../test/testCore';
import bundled from '../data/quotes.json';
import { createQuotes } from './quotes';
import { createSubscription } from './subscription';

function open(added, values) {
  const content = createStore(() => ({ quotes: added }));
  return openTestCore(
    (core) => {
      const subscription = createSubscription(core);
      return { subscription, quotes: createQuotes(core, content, subscription) };
    },
    { values },
  );
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 0, 10, 9) }));
afterEach(() => jest.useRealTimers());

test("subscribing or refreshing content at noon keeps the morning's quote", async () => {
  const morning = await open([{ ...bundled[0], premium: true }]);
  morning.quotes.watch();
  expect(morning.quotes.forDay('2025-01-10')).toEqual(bundled[11]);

  await morning.subscription.purchase('plus-yearly');
  expect(morning.quotes.forDay('2025-01-10')).toEqual(bundled[11]);
  expect(morning.quotes.forDay('2025-01-12')).toEqual(bundled[12]);

  const refreshed = await open(
    bundled.map((quote) => ({ ...quote, text: 'Reworded.' })),
    morning.values,
  );
  expect(refreshed.quotes.forDay('2025-01-10')).toEqual(bundled[11]);
});
