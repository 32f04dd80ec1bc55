import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { momentOn, type Reminder } from '../../rules/reminders';
import { momentShowing } from '../../rules/time';
import { createErasable } from '../erasable';
import { DONE_ACTION, onResponse } from './responses';
import type { Reminders } from './types';

const CHANNEL = 'reminders';
const HABIT_CATEGORY = 'habit';

// Without a handler, a reminder that falls due while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

let prepared = false;

async function prepare() {
  if (prepared) return;
  if (Platform.OS === 'android') {
    const channel = { name: 'Reminders', importance: AndroidImportance.DEFAULT };
    await setNotificationChannelAsync(CHANNEL, channel);
  }
  await setNotificationCategoryAsync(HABIT_CATEGORY, [
    // A closed app never hears of a button that doesn't open it, and the tick would be lost.
    { identifier: DONE_ACTION, buttonTitle: 'Done', options: { opensAppToForeground: true } },
  ]);
  prepared = true;
}

function triggerFor(time: string, days: Reminder['days']): SchedulableNotificationTriggerInput {
  const { DAILY, DATE } = SchedulableTriggerInputTypes;
  if (days !== 'daily') return { type: DATE, date: momentOn(days, time), channelId: CHANNEL };
  const moment = momentShowing(time);
  return { type: DAILY, hour: moment.getHours(), minute: moment.getMinutes(), channelId: CHANNEL };
}

const { inTurn, erase, onErase } = createErasable(() =>
  cancelAllScheduledNotificationsAsync().finally(dismissAllNotificationsAsync),
);

export const reminders: Reminders = {
  async permission() {
    const { status, canAskAgain } = await getPermissionsAsync();
    // Android 13 says "denied" before it was ever asked. Asking makes the channel, which tells them apart.
    const unclear = Platform.OS === 'android' && status === 'denied' && canAskAgain;
    return unclear && !(await getNotificationChannelAsync(CHANNEL)) ? 'undetermined' : status;
  },

  async requestPermission() {
    await prepare();
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status;
  },

  openSettings: () => Linking.openSettings(),

  scheduled: async () =>
    (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  schedule: (identifier, time, days, { title, body, ...data }) =>
    inTurn(async () => {
      await prepare();
      await scheduleNotificationAsync({
        identifier,
        trigger: triggerFor(time, days),
        content: {
          title,
          body,
          data,
          sound: true,
          ...(data.check && { categoryIdentifier: HABIT_CATEGORY }),
        },
      });
    }),

  cancel: (id) => inTurn(() => cancelScheduledNotificationAsync(id)),
  cancelAll: erase,
  onErase,
  onResponse,
};
