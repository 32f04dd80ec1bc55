import { createFakeReminders } from '../dev/fakes/reminders';
import { createFakeWidgets } from '../dev/fakes/widgets';
import { createContent } from '../src/stores/content';
import { createHabits } from '../src/stores/habits';
import { MIRROR_DELAY_MS } from '../src/stores/mirror';
import { createQuotes } from '../src/stores/quotes';
import { createReminderSync } from '../src/stores/reminders';
import { createSubscription } from '../src/stores/subscription';
import { stopAll } from '../src/stores/watching';
import { createWidgetSync } from '../src/stores/widgets';
import { openTestCore } from './testCore';

/** Lets reminders and widgets catch up. Needs Jest's fake timers. */
export const catchUp = () => jest.advanceTimersByTimeAsync(MIRROR_DELAY_MS);

function build(core) {
  const subscription = createSubscription(core);
  const content = createContent(core);
  const quotes = createQuotes(core, content, subscription);
  const habits = createHabits(core, subscription);
  return {
    subscription,
    quotes,
    habits,
    reminders: createReminderSync(core, habits),
    widgets: createWidgetSync(core, quotes, content, subscription),
  };
}

/** `openTestCore` with reminders and widgets watching, and caught up. Notifications are allowed. */
export async function openTestPhone({ services, ...options } = {}) {
  const app = await openTestCore(build, {
    ...options,
    services: {
      reminders: createFakeReminders({ permission: 'granted' }),
      widgets: createFakeWidgets(),
      ...services,
    },
  });
  const stop = stopAll(app.calendar.watch(), app.reminders.watch(), app.widgets.watch());
  await catchUp();

  function restart() {
    stop();
    const { reminders, widgets } = app.services;
    return openTestPhone({ values: app.values, services: { reminders, widgets } });
  }

  /** What deleting everything does to these parts, up to its restart. */
  const wipe = () =>
    Promise.all([
      app.database.erase(),
      app.services.reminders.cancelAll(),
      app.services.widgets.clear(),
    ]);

  return { ...app, stop, restart, wipe };
}
