import { addDays, dayOf, yearOf } from '../rules/days';
import { WIDGET_DAYS, widgetSnapshot } from '../rules/widgetSnapshot';
import type { Content } from './content';
import type { Core } from './core';
import { watchMirror } from './mirror';
import type { Quotes } from './quotes';
import { ONLY } from './storage/database';
import type { Subscription } from './subscription';

export function createWidgetSync(
  core: Core,
  quotes: Quotes,
  content: Content,
  subscription: Subscription,
) {
  const { services, records } = core;
  let shown: string | undefined;

  async function readSnapshot() {
    const today = dayOf(new Date());
    await records.checks.load(yearOf(today), yearOf(addDays(today, WIDGET_DAYS)));
    const profile = records.profile.getState().get(ONLY);
    if (!profile) return null;
    const [habits, checks] = [records.habits.getState().all(), records.checks.getState()];
    return widgetSnapshot({ profile, habits, checks, quoteFor: quotes.forDay }, today);
  }

  async function publish(isWanted: () => boolean) {
    const snapshot = await readSnapshot();
    // In another zone the same days begin at other moments.
    const text = JSON.stringify([snapshot, new Date().getTimezoneOffset()]);
    if (text === shown || !isWanted()) return;
    shown = undefined;
    await services.widgets.show(snapshot);
    shown = text;
  }

  return {
    watch: () =>
      watchMirror(core, {
        target: services.widgets,
        alsoFollows: [content, subscription.entitlement],
        update: publish,
        failure: "The widget couldn't be updated. Hodie will try again.",
      }),
  };
}
