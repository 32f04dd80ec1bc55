import { CHAT_HISTORY_LIMIT, CHAT_TEXT_LIMIT, type ChatTurn } from '../../contract/api';
import { dayOf, type Day } from './days';
import type { ChatMessage } from './records/chat';

const HOUR_MS = 3_600_000;

/** A silence this long counts as a break, and the hours are counted anew. */
const BREAK_MS = HOUR_MS / 2;

export const oldestFirst = (messages: readonly ChatMessage[]) =>
  [...messages].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

/** All that the companion sees: the last delivered messages, and the new one. */
export function turnsToSend(earlier: readonly ChatMessage[], text: string): ChatTurn[] {
  // A restored thread may hold texts that the server would refuse.
  const delivered = earlier
    .filter((message) => message.status === 'sent' && message.text.trim())
    .slice(1 - CHAT_HISTORY_LIMIT)
    .map((message) => ({
      role: message.role,
      text: [...message.text.trim()].slice(0, CHAT_TEXT_LIMIT).join(''),
    }));
  return [...delivered, { role: 'user', text }];
}

export interface ThreadRow {
  message: ChatMessage;
  /** Set on a day's first message. */
  opensDay: Day | null;
  /** Another hour of unbroken chat ended with this message. */
  endsHour: boolean;
}

/** Takes messages oldest first. */
export function threadRows(messages: readonly ChatMessage[]): ThreadRow[] {
  let previous = { at: -Infinity, day: '' };
  let hourEndsAt = Infinity;
  return messages.map((message) => {
    const moment = new Date(message.createdAt);
    const [at, day] = [moment.getTime(), dayOf(moment)];
    if (at - previous.at >= BREAK_MS) hourEndsAt = at + HOUR_MS;
    const endsHour = at >= hourEndsAt;
    if (endsHour) hourEndsAt += HOUR_MS;
    const opensDay = day === previous.day ? null : day;
    previous = { at, day };
    return { message, opensDay, endsHour };
  });
}
