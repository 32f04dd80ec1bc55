import { settle } from '../../test/testAccount';
import { openTestCore } from '../../test/testCore';
import { createAppLock, selectCovered } from './appLock';

async function openUnlocked() {
  const deviceLock = {
    availability: async () => 'ready',
    confirmOwner: jest.fn(async () => true),
    hidePreview: async () => {},
  };
  const app = await openTestCore((core) => ({ appLock: createAppLock(core) }), {
    services: { deviceLock },
  });
  app.appLock.watch();
  await app.appLock.turn(true);
  return {
    ...app,
    prompt: deviceLock.confirmOwner.mockClear(),
    covered: () => selectCovered(app.appLock.getState()),
    become(state) {
      if (state === 'active') return app.returnToApp();
      app.leaveApp();
      if (state === 'background') app.hideApp();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the app switcher or a system panel covers the app without locking it', async () => {
  const app = await openUnlocked();
  app.become('inactive');
  expect(app.covered()).toBe(true);
  app.become('active');
  await settle();
  expect(app.covered()).toBe(false);
  expect(app.prompt).not.toHaveBeenCalled();
});

// Face ID makes the app inactive. Android's passcode screen sends it to the background.
test.each([
  ['inactive', true],
  ['inactive', false],
  ['background', true],
  ['background', false],
])('a prompt that leaves the app %s and answers %s brings up no second', async (state, answer) => {
  const app = await openUnlocked();
  app.prompt.mockImplementation(async () => {
    app.become(state);
    return answer;
  });
  app.become('background');
  app.become('active');
  await settle();
  app.become('active');
  await settle();
  expect(app.prompt).toHaveBeenCalledTimes(1);
  expect(app.covered()).toBe(!answer);
});

test('a prompt that breaks is reported, and can be tried again', async () => {
  const app = await openUnlocked();
  app.prompt.mockRejectedValueOnce(new Error('No activity'));
  app.become('background');
  app.become('active');
  await settle();
  expect(app.covered()).toBe(true);
  expect(app.notices.getState().notice.text).toContain('No activity');
  await app.appLock.unlock();
  expect(app.covered()).toBe(false);
});
