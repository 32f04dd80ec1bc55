import { OpenAI } from 'openai';
import * as z from 'zod';

import { CHAT_TEXT_LIMIT, type ChatTurn } from '../../../contract/api';
import { ApiError } from '../http/apiError';
import type { Settings } from '../settings';
import { clip, replaceUnencodable } from '../text';
import { COMPANION_INSTRUCTIONS } from './instructions';

/** The app gives up after 30 s, and should hear from us first. */
const MODEL_DEADLINE_MS = 25_000;
const REPLY_TOKEN_LIMIT = 1024;

const choiceSchema = z.object({ message: z.object({ content: z.string().trim().min(1) }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Aborting `call` cancels the model's work. The deadline aborts it too. */
export type AskCompanion = (messages: ChatTurn[], call: AbortController) => Promise<string>;

export function createCompanion(settings: Settings, deadlineMs = MODEL_DEADLINE_MS): AskCompanion {
  const client = new OpenAI({
    baseURL: settings.MODEL_URL,
    // The client insists on a key; a null header keeps it from sending the placeholder.
    apiKey: settings.MODEL_API_KEY ?? 'none',
    defaultHeaders: settings.MODEL_API_KEY ? undefined : { Authorization: null },
    maxRetries: 0,
    // Each of these would otherwise be read from an OPENAI_ variable, and its log quotes the chat.
    organization: null,
    project: null,
    adminAPIKey: null,
    logLevel: 'off',
  });

  return async (messages, call) => {
    // The client's own timeout ends with the headers, and would miss a body that stalls.
    const deadline = setTimeout(() => call.abort(new ApiError('model_late')), deadlineMs);
    try {
      const completion = await client.chat.completions.create(
        {
          model: settings.MODEL_NAME,
          max_tokens: REPLY_TOKEN_LIMIT,
          messages: [
            { role: 'system', content: COMPANION_INSTRUCTIONS },
            ...messages.map(({ role, text }) => ({ role, content: replaceUnencodable(text) })),
          ],
        },
        { signal: call.signal },
      );
      const reply = completionSchema.parse(completion).choices[0].message.content;
      return clip(replaceUnencodable(reply), CHAT_TEXT_LIMIT);
    } catch (cause) {
      call.signal.throwIfAborted();
      throw new ApiError('model_failed', { cause });
    } finally {
      clearTimeout(deadline);
    }
  };
}
