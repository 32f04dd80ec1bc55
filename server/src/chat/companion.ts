import * as z from 'zod';
import { CHAT_TEXT_LIMIT, type ChatAnswer, type ChatTurn } from '../../../contract/api';
import { ApiError } from '../http/apiError';
import type { Settings } from '../settings';
import { clip, replaceUnencodable } from '../text';
import { COMPANION_INSTRUCTIONS, RISK_MARK } from './instructions';
import { createModelClient } from './modelClient';

/** The app gives up after 30 s, and should hear from us first. */
const MODEL_DEADLINE_MS = 25_000;
const REPLY_TOKEN_LIMIT = 1024;

const choiceSchema = z.object({ message: z.object({ content: z.string().trim().min(1) }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

type Reply = Omit<ChatAnswer, 'remaining'>;

function readReply(content: string): Reply {
  const words = content.replaceAll(RISK_MARK, '').trim() || 'Please talk to a person now.';
  return {
    reply: clip(replaceUnencodable(words), CHAT_TEXT_LIMIT),
    ...(content.includes(RISK_MARK) && { atRisk: true }),
  };
}

/** Aborting `call` cancels the model's work. The deadline aborts it too. */
export type AskCompanion = (messages: ChatTurn[], call: AbortController) => Promise<Reply>;

export function createCompanion(settings: Settings, deadlineMs = MODEL_DEADLINE_MS): AskCompanion {
  const complete = createModelClient(settings);

  return async (messages, call) => {
    const deadline = setTimeout(() => call.abort(new ApiError('model_late')), deadlineMs);
    try {
      const completion = await complete(
        {
          model: settings.MODEL_NAME,
          max_tokens: REPLY_TOKEN_LIMIT,
          messages: [
            { role: 'system', content: COMPANION_INSTRUCTIONS },
            ...messages.map(({ role, text }) => ({ role, content: replaceUnencodable(text) })),
          ],
        },
        call.signal,
      );
      return readReply(completionSchema.parse(completion).choices[0].message.content);
    } catch (cause) {
      call.signal.throwIfAborted();
      throw new ApiError('model_failed', { cause });
    } finally {
      clearTimeout(deadline);
    }
  };
}
