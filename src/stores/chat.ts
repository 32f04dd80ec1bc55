import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { turnsToSend } from '../rules/conversation';
import { daySchema } from '../rules/days';
import type { ChatMessage } from '../rules/records/chat';
import { instantSchema, nowInstant, stampAfter } from '../rules/time';
import { ApiError } from '../services/apiError';
import type { Account } from './account';
import { createChatDraft } from './chatDraft';
import { createChatThread } from './chatThread';
import type { Core } from './core';
import type { Unstamped } from './storage/collection';
import type { Subscription } from './subscription';
import { stopAll } from './watching';

const consentSchema = z.object({ updatedAt: instantSchema });

/** What the server last said was left. It holds for that account on that day. */
const allowanceSchema = z.object({
  email: z.nullable(z.string()),
  day: daySchema,
  remaining: z.nullable(z.number()),
  updatedAt: instantSchema,
});

const PLAN_UNKNOWN = "The server doesn't know of your plan yet, so the daily limit still applies.";

export function createChat(core: Core, account: Account, subscription: Subscription) {
  const { database, activity, services } = core;
  const messages = core.records.chat;
  const thread = createChatThread(core);
  const draft = createChatDraft(core);
  const consent = database.single('chatConsent', consentSchema);
  const allowance = database.single('chatAllowance', allowanceSchema);
  const store = createStore(() => ({
    /** The message on its way. Any other that is stored as pending was cut off, and has failed. */
    awaitedId: null as string | null,
    lastFailure: null as { id: string; reason: string } | null,
  }));
  let exchange: AbortController | undefined;

  const noteRemaining = (remaining: number | null) =>
    allowance.put({
      remaining,
      email: account.getState().email,
      day: core.calendar.getState().today,
    });

  async function fail(message: Unstamped<ChatMessage>, error: unknown) {
    activity.log('chat_failed');
    if (error instanceof ApiError) {
      const overLimit = error.code === 'daily_limit';
      const reason = overLimit && subscription.isPaid() ? PLAN_UNKNOWN : error.message;
      store.setState({ lastFailure: { id: message.id, reason } });
      if (overLimit) noteRemaining(0).catch(activity.report);
    } else {
      activity.report(error);
    }
    await messages.put({ ...message, status: 'failed' });
  }

  async function converse(id: string, text: string, cleared: AbortSignal) {
    const earlier = await thread.readRecent();
    if (cleared.aborted) return;
    // A retried message moves to the end, where its reply will be.
    const createdAt = stampAfter(earlier.at(-1)?.createdAt, nowInstant());
    const message = { id, text, createdAt, role: 'user', status: 'pending' } as const;
    await messages.put(message);
    // The stored draft is the only copy until the message has landed, which full storage delays.
    void database.settled().then(draft.save);

    const timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone || 'UTC';
    const body = { id, timeZone, messages: turnsToSend(earlier, text) };
    const answer = await account
      .call((api, token) => api.chat(token, body, cleared))
      .catch((error: unknown) => (cleared.aborted ? undefined : fail(message, error)));
    if (!answer || cleared.aborted) return;

    activity.log('chat_sent');
    const reply = {
      id: services.newId(),
      role: 'assistant',
      text: answer.reply,
      status: 'sent',
      createdAt: stampAfter(createdAt, nowInstant()),
    } as const;
    await Promise.all([
      answer.atRisk && thread.crisisMarks.put({ id }),
      messages.put({ ...message, status: 'sent' }, reply),
      noteRemaining(answer.remaining),
    ]);
  }

  async function oneAtATime(id: string, work: (cleared: AbortSignal) => Promise<void>) {
    if (store.getState().awaitedId) return;
    const { signal } = (exchange = new AbortController());
    store.setState({ awaitedId: id, lastFailure: null });
    try {
      await work(signal);
    } finally {
      if (!signal.aborted) store.setState({ awaitedId: null });
    }
  }

  function abandon() {
    exchange?.abort();
    store.setState({ awaitedId: null, lastFailure: null });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    draft,
    consent,
    allowance,
    crisisMarks: thread.crisisMarks,
    saveToJournal: thread.saveToJournal,

    /** The caller looks for crisis wording, which keeps that rule out of start-up. */
    send(text: string, { crisis }: { crisis: boolean }) {
      const id = services.newId();
      return oneAtATime(id, async (cleared) => {
        draft.takeOut();
        try {
          // The mark lands first, so that no kill leaves the message without its card.
          if (crisis) await thread.crisisMarks.put({ id });
          await converse(id, text, cleared);
        } catch (error) {
          if (!messages.getState().get(id)) draft.set(text);
          throw error;
        }
      });
    },

    /** The same id and text, by which the server knows not to count it again. */
    retry: ({ id, text }: ChatMessage) => oneAtATime(id, (cleared) => converse(id, text, cleared)),

    clear() {
      abandon();
      draft.save();
      return thread.removeAll();
    },

    watch: () => stopAll(draft.watch(), abandon),
  };
}

export type Chat = ReturnType<typeof createChat>;
