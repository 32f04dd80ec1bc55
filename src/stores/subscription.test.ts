import { createFakeBilling } from '../../dev/fakes/billing';
import { openTestCore } from '../../test/testCore';
import { createSubscription } from './subscription';

async function open(options) {
  const app = await openTestCore((core) => ({ subscription: createSubscription(core) }), options);
  app.subscription.watch();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the last known entitlement holds while the store is unreachable, and ends when it answers', async () => {
  const first = await open();
  await first.subscription.purchase('plus-yearly');

  const billing = createFakeBilling({ storeUnreachable: true });
  const second = await open({ values: first.values, services: { billing } });
  expect(second.subscription.isPaid()).toBe(true);

  billing.state.setState({ unreachable: false });
  second.returnToApp();
  await jest.advanceTimersByTimeAsync(0);
  expect(second.subscription.isPaid()).toBe(false);
});

test('the limit of five habits leaves out archived ones, and a plan lifts it', async () => {
  const { subscription } = await open();
  const habits = Array(5).fill({ archived: false });
  expect(subscription.allows({ to: 'addHabit', habits })).toBe(false);
  expect(
    subscription.allows({ to: 'addHabit', habits: [...habits.slice(1), { archived: true }] }),
  ).toBe(true);
  await subscription.purchase('plus-monthly');
  expect(subscription.allows({ to: 'addHabit', habits })).toBe(true);
});
