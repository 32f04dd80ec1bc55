import * as system from 'expo-notifications';
import { Platform } from 'react-native';
import { sampleProfile } from '../../../dev/sample/sampleRecords';
import { habit } from '../../../test/planRecords';
import { catchUp, openTestPhone } from '../../../test/testPhone';
import { inZone } from '../../../test/zones';
import { reminders } from './adapter';

// What the phone holds. Triggers pass through the library's own parser, as they do on their way there.
const mockHeld = new Map();

jest.mock('expo-notifications', () => {
  const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    scheduleNotificationAsync: jest.fn(async (request) =>
      mockHeld.set(request.identifier, { ...request, trigger: parseTrigger(request.trigger) }),
    ),
    getAllScheduledNotificationsAsync: async () => [...mockHeld.values()],
    cancelScheduledNotificationAsync: async (id) => mockHeld.delete(id),
    cancelAllScheduledNotificationsAsync: async () => mockHeld.clear(),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const MONDAY = '2025-06-16';
const held = () => [...mockHeld.values()];
const open = () =>
  openTestPhone({
    services: { reminders },
    records: {
      profile: [sampleProfile({ reminderTime: '07:30' })],
      habits: [habit('Walk', '2025-01-01', { reminderTime: '15:00' })],
    },
  });

beforeEach(() => {
  mockHeld.clear();
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(`${MONDAY}T09:00`) });
});
afterEach(() => jest.useRealTimers());

describe('on Android 13', () => {
  let platform;
  beforeEach(() => (platform = jest.replaceProperty(Platform, 'OS', 'android')));
  afterEach(() => platform.restore());

  test('the channel and the Done button exist before permission is asked', async () => {
    expect(await reminders.requestPermission()).toBe('granted');
    const [channel, request] = [system.setNotificationChannelAsync, system.requestPermissionsAsync];
    expect(channel).toHaveBeenCalledWith('reminders', expect.anything());
    expect(channel.mock.invocationCallOrder[0]).toBeLessThan(request.mock.invocationCallOrder[0]);
    expect(system.setNotificationCategoryAsync).toHaveBeenCalledWith('habit', [
      { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
    ]);
  });

  test.each([
    ['never asked', null, true, 'undetermined'],
    ['refused once', { id: 'reminders' }, true, 'denied'],
    ['switched off in the settings', null, false, 'denied'],
  ])('"denied" is understood when %s', async (_, channel, canAskAgain, meaning) => {
    system.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain });
    system.getNotificationChannelAsync.mockResolvedValue(channel);
    expect(await reminders.permission()).toBe(meaning);
  });
});

test("the daily reminder repeats, and a habit's is dated and carries its day", async () => {
  await open();
  const [daily, first] = held();
  expect(daily.trigger).toEqual({ type: 'daily', hour: 7, minute: 30, channelId: 'reminders' });
  expect(daily.content).not.toHaveProperty('categoryIdentifier');
  expect(first).toMatchObject({
    trigger: { type: 'date', timestamp: +new Date(`${MONDAY}T15:00`), channelId: 'reminders' },
    content: {
      title: 'Walk',
      categoryIdentifier: 'habit',
      data: { link: 'hodie://habits/walk', check: { habitId: 'walk', day: MONDAY } },
    },
  });
});

test('after a flight, a 15:00 reminder comes at 15:00 in the new zone from the next opening', async () => {
  jest.setSystemTime(new Date(`${MONDAY}T09:00Z`));
  const app = await inZone('Europe/Berlin', open);
  const before = held();
  expect(before[1].trigger.timestamp).toBe(+new Date(`${MONDAY}T15:00+02:00`));
  await inZone('America/Los_Angeles', () => {
    app.returnToApp();
    return catchUp();
  });
  expect(held()[1].trigger.timestamp).toBe(+new Date(`${MONDAY}T15:00-07:00`));
  expect(held().filter((request) => before.includes(request))).toEqual([]);
  expect(held()).toHaveLength(before.length);
});

test('"Done" that starts the app ticks its day once, and the notification goes', async () => {
  const closed = await open();
  const response = { actionIdentifier: 'done', notification: { request: held()[1], date: 1 } };
  jest.setSystemTime(new Date('2025-06-17T00:10'));
  system.getLastNotificationResponse.mockReturnValueOnce(response);
  const app = await closed.restart();
  expect((await app.stored()).checks).toMatchObject([{ date: MONDAY, done: true }]);
  expect(system.dismissNotificationAsync).toHaveBeenCalledTimes(1);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();

  await app.habits.mark('walk', MONDAY, 'open');
  system.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  await catchUp();
  expect((await app.stored()).checks).toMatchObject([{ done: false }]);
});

test("each day's tap on the repeating reminder is heard, and a notification without data is not", () => {
  const heard = jest.fn();
  reminders.onResponse(heard);
  const tap = (date, data) =>
    system.addNotificationResponseReceivedListener.mock.lastCall[0]({
      actionIdentifier: 'default',
      notification: { date, request: { identifier: 'daily', content: { data } } },
    });
  const today = { link: 'hodie://today' };
  tap(1, today);
  tap(2, today);
  tap(3, null);
  expect(heard.mock.calls).toEqual([[today], [today]]);
});

test('deleting everything in the middle of scheduling leaves none, before and after the restart', async () => {
  let land;
  system.scheduleNotificationAsync.mockImplementationOnce(async (request) => {
    await new Promise((resolve) => (land = resolve));
    mockHeld.set(request.identifier, request);
  });
  const app = await open();
  const wiped = app.wipe();
  land();
  await wiped;
  app.returnToApp();
  await catchUp();
  expect(held()).toEqual([]);
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();

  const fresh = await app.restart();
  expect([held(), [...fresh.values]]).toEqual([[], []]);
  await fresh.records.profile.put(sampleProfile({ reminderTime: '06:00' })).then(catchUp);
  expect(held()).toMatchObject([{ trigger: { hour: 6 } }]);
});
