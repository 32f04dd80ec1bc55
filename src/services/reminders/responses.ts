import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import { z } from 'zod/v3';
import { daySchema } from '../../rules/days';
import type { Reminders } from './types';

export const DONE_ACTION = 'done';

// A notification can outlive the version of the app that scheduled it.
const dataSchema = z.object({
  link: z.string(),
  check: z.optional(z.object({ habitId: z.string(), day: daySchema })),
});

// The response that starts the app can come both as the last response and as an event.
let lastHeard: string | undefined;

export const onResponse: Reminders['onResponse'] = (listener) => {
  function hear({ actionIdentifier, notification: { request, date } }: NotificationResponse) {
    clearLastNotificationResponse();
    const key = `${request.identifier} ${date} ${actionIdentifier}`;
    const { data } = dataSchema.safeParse(request.content.data);
    if (key === lastHeard || !data) return;
    lastHeard = key;
    if (actionIdentifier !== DONE_ACTION) return listener({ link: data.link });
    listener({ check: data.check });
    // Android leaves a notification up after one of its buttons was pressed.
    void dismissNotificationAsync(request.identifier);
  }

  const subscription = addNotificationResponseReceivedListener(hear);
  const first = getLastNotificationResponse();
  if (first) hear(first);
  return () => subscription.remove();
};
