import { z } from 'zod/v3';
import { CHAT_HISTORY_LIMIT } from '../../contract/api';
import { oldestFirst } from '../rules/conversation';
import type { ChatMessage } from '../rules/records/chat';
import { newEntry } from '../rules/records/entry';
import { idSchema } from '../rules/records/fields';
import { instantSchema } from '../rules/time';
import type { Core } from './core';

const crisisMarkSchema = z.object({ id: idSchema, updatedAt: instantSchema });

/** The conversation as the device keeps it. */
export function createChatThread({ database, records: { chat: messages, entries } }: Core) {
  /** The ids of the messages that got the crisis card. */
  const crisisMarks = database.collection({
    name: 'crisisMarks',
    schema: crisisMarkSchema,
    keyOf: (mark) => mark.id,
  });

  return {
    crisisMarks,

    /** Oldest first, and far enough back for all that the companion may see. */
    async readRecent() {
      let recent: ChatMessage[] = [];
      for (const period of messages.getState().periods) {
        await messages.load(period);
        recent = recent.concat(messages.getState().inPeriod(period));
        if (recent.filter(({ status }) => status === 'sent').length >= CHAT_HISTORY_LIMIT) break;
      }
      return oldestFirst(recent);
    },

    /** The entry takes the reply's id, so saving twice neither copies it nor undoes an edit. */
    async saveToJournal({ id, text }: ChatMessage) {
      const entry =
        (await entries.find(id)) ?? newEntry({ id, title: 'From the companion', body: text });
      return entries.put({ ...entry, deletedAt: null });
    },

    async removeAll() {
      await messages.loadAll();
      const outcomes = await Promise.all(
        [messages, crisisMarks].map((each) =>
          each.remove(
            each
              .getState()
              .all()
              .map(({ id }) => id),
          ),
        ),
      );
      return outcomes.includes('pending') ? 'pending' : 'saved';
    },
  };
}
