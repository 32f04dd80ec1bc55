import type { z } from 'zod/v3';
import {
  chatAnswerSchema,
  errorAnswerSchema,
  verifyAnswerSchema,
  type ChatAnswer,
  type ChatBody,
  type FeedbackBody,
  type RequestCodeBody,
  type VerifyAnswer,
  type VerifyBody,
} from '../../contract/api';
import { parseJson } from '../rules/json';
import { ApiError, failedWith, type ApiFailure } from './apiError';

/** A call that fails rejects with an `ApiError`. */
export interface Api {
  requestCode(body: RequestCodeBody): Promise<void>;
  verify(body: VerifyBody): Promise<VerifyAnswer>;
  signOut(token: string): Promise<void>;
  chat(token: string, body: ChatBody, cancel: AbortSignal): Promise<ChatAnswer>;
  sendFeedback(token: string, body: FeedbackBody): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  checkHealth(): Promise<void>;
}

/** For calls in which the server itself waits, on the model or on the mail. */
const LONG_WAIT_MS = 30_000;
const SHORT_WAIT_MS = 10_000;

interface Call<Answer> {
  token?: string;
  body?: object;
  /** Left out, only a 204 counts as success. */
  answer?: z.ZodType<Answer>;
  waitMs?: number;
  cancel?: AbortSignal;
}

/** For an answer that is not in our server's words, such as a proxy's or a hotel wifi's page. */
function failureByStatus(status: number, path: string): ApiFailure {
  if (status === 401) return 'unauthorized';
  return status === 429 && path === '/chat' ? 'daily_limit' : 'unreachable';
}

export function createApi(serverUrl: string): Api {
  const origin = serverUrl.replace(/\/+$/, '');

  async function exchange(method: string, path: string, call: Call<unknown>) {
    const { token, body, waitMs = SHORT_WAIT_MS, cancel } = call;
    const request = new AbortController();
    const giveUp = () => request.abort();
    const deadline = setTimeout(giveUp, waitMs);
    if (cancel?.aborted) giveUp();
    cancel?.addEventListener('abort', giveUp);
    try {
      const response = await fetch(origin + path, {
        method,
        signal: request.signal,
        credentials: 'omit',
        body: body && JSON.stringify(body),
        headers: {
          ...(body && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
      });
      return { response, content: parseJson(await response.text()) };
    } catch {
      throw new ApiError(request.signal.aborted ? 'late' : 'unreachable');
    } finally {
      clearTimeout(deadline);
    }
  }

  async function send<Answer = void>(method: string, path: string, call: Call<Answer> = {}) {
    const { response, content } = await exchange(method, path, call);
    const answer = call.answer?.safeParse(content);
    if (answer ? answer.success : response.status === 204) return answer?.data as Answer;
    throw new ApiError(
      errorAnswerSchema.safeParse(content).data?.error.code ??
        failureByStatus(response.status, path),
      Number(response.headers.get('Retry-After')),
    );
  }

  const chat: Api['chat'] = (token, body, cancel) =>
    send('POST', '/chat', { token, body, cancel, answer: chatAnswerSchema, waitMs: LONG_WAIT_MS });

  return {
    requestCode: (body) => send('POST', '/auth/request-code', { body, waitMs: LONG_WAIT_MS }),
    verify: (body) => send('POST', '/auth/verify', { body, answer: verifyAnswerSchema }),
    signOut: (token) => send('POST', '/auth/sign-out', { token }),
    sendFeedback: (token, body) => send('POST', '/feedback', { token, body }),
    deleteAccount: (token) => send('DELETE', '/account', { token }),

    chat: (token, body, cancel) =>
      chat(token, body, cancel).catch((error: unknown) => {
        if (!failedWith(error, 'unknown_time_zone')) throw error;
        return chat(token, { ...body, timeZone: 'UTC' }, cancel);
      }),

    async checkHealth() {
      const { response } = await exchange('GET', '/health', {});
      if (!response.ok) throw new ApiError('unavailable');
    },
  };
}
