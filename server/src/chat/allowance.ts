import { FREE_CHATS_PER_DAY, type ChatBody } from '../../../contract/api';
import { ApiError } from '../http/apiError';
import type { Services } from '../services';
import { nextMidnight } from './midnight';

type TakeChatRow =
  | { outcome: 'taken'; account: string; remaining: number }
  | { outcome: 'spent'; seconds_left: number }
  | { outcome: 'unlimited' | 'unauthorized' };

interface TakenChat {
  remaining: number | null;
  giveBack(): Promise<void>;
}

const UNLIMITED: TakenChat = { remaining: null, giveBack: () => Promise.resolve() };

/** Takes one of the day's messages, or throws a 401 or 429. The rules are in `take_chat`. */
export async function takeChat(
  { database, keyedHash, logger }: Services,
  tokenHash: string,
  { id, messages, timeZone }: ChatBody,
): Promise<TakenChat> {
  const messageHash = keyedHash('message', id, messages.at(-1)?.text ?? '');
  const { rows } = await database.query<TakeChatRow>({
    name: 'take-chat',
    text: 'select * from take_chat($1, $2, $3, $4)',
    values: [tokenHash, messageHash, nextMidnight(timeZone, Date.now()), FREE_CHATS_PER_DAY],
  });

  async function giveBack(account: string) {
    try {
      await database.query({
        text: 'select give_back_chat($1, $2)',
        values: [account, messageHash],
      });
    } catch (err) {
      // Not thrown, since it would hide the failure that the client is about to be told of.
      logger.error({ err }, 'an unanswered message was not given back');
    }
  }

  const [row] = rows;
  switch (row?.outcome) {
    case 'taken':
      return { remaining: row.remaining, giveBack: () => giveBack(row.account) };
    case 'unlimited':
      return UNLIMITED;
    case 'spent':
      throw new ApiError('daily_limit', { retryAfterSeconds: row.seconds_left });
    default:
      throw new ApiError('unauthorized');
  }
}
