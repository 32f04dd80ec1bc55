import type { Services } from '../services';
import { createAccount } from './account';
import { createAppLock } from './appLock';
import { createChat } from './chat';
import { createContent } from './content';
import { createCore } from './core';
import { createExercises } from './exercises';
import { createFeedback } from './feedback';
import { createGoals } from './goals';
import { createHabits } from './habits';
import { createJournal } from './journal';
import { createPractice } from './practice';
import { createQuotes } from './quotes';
import { createReminderSync } from './reminders';
import { openDatabase } from './storage/database';
import { createSubscription } from './subscription';
import { stopAll } from './watching';
import { createWidgetSync } from './widgets';
import { createZoneChange } from './zoneChange';

/** Opens storage and reads what Today needs. Nothing is written until the stores are watched. */
export async function openStores(services: Services) {
  const core = createCore(services, await openDatabase(services.storage));
  const subscription = createSubscription(core);
  const content = createContent(core);
  const quotes = createQuotes(core, content, subscription);
  const habits = createHabits(core, subscription);
  const practice = createPractice(core, subscription);
  const account = createAccount(core);
  const chat = createChat(core, account, subscription);
  const appLock = createAppLock(core);
  const stores = {
    ...core,
    subscription,
    content,
    quotes,
    habits,
    practice,
    account,
    chat,
    appLock,
    journal: createJournal(core),
    goals: createGoals(core),
    exercises: createExercises(core, practice),
    feedback: createFeedback(core, account),
    zoneChange: createZoneChange(core, chat, appLock),
    reminders: createReminderSync(core, habits),
    widgets: createWidgetSync(core, quotes, content, subscription),
  };
  await core.database.loadForStart(core.calendar.getState().today);
  await Promise.all([content.loadForStart(), account.loadForStart()]);
  return stores;
}

export type Stores = Awaited<ReturnType<typeof openStores>>;

/** Starts everything that follows the clock, the services and the records. */
export function watchStores(stores: Stores) {
  const { database, activity } = stores;
  activity.log('app_opened');
  return stopAll(
    database.writeStatus.subscribe(
      (now, was) => now.failure && !was.failure && activity.log('write_failed'),
    ),
    stores.services.onUncaught(activity.logCrash),
    stores.calendar.watch(),
    stores.subscription.watch(),
    stores.quotes.watch(),
    stores.journal.watch(),
    stores.exercises.watch(),
    stores.account.watch(),
    stores.chat.watch(),
    stores.feedback.watch(),
    stores.appLock.watch(),
    stores.reminders.watch(),
    stores.widgets.watch(),
  );
}
