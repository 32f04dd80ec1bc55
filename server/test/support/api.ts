import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { chatAnswerSchema, errorAnswerSchema, type ErrorCode } from '../../../contract/api';

export interface Answer {
  status: number;
  headers: Headers;
  text: string;
}

interface CallOptions extends Pick<RequestInit, 'body' | 'signal'> {
  token?: string;
  json?: unknown;
  headers?: Record<string, string>;
}

export const newEmail = () => `${randomUUID()}@hodie.test`;

export const newChat = (text = 'I am worried about tomorrow.') => ({
  id: randomUUID(),
  messages: [{ role: 'user', text }],
  timeZone: zoneAtHour(12),
});

export const newFeedback = (text = 'It helps.') => ({ id: randomUUID(), text, rating: null });

/** A zone where it is now the given hour, so that no test runs into a real midnight. */
export function zoneAtHour(hour: number): string {
  const hoursBehind = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

export const wrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

export function apiAt(url: string) {
  async function call(method: string, path: string, options: CallOptions = {}): Promise<Answer> {
    const { token, json, body = JSON.stringify(json), signal } = options;
    const headers = {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...options.headers,
    };
    const response = await fetch(url + path, { method, headers, body, signal });
    return { status: response.status, headers: response.headers, text: await response.text() };
  }

  return {
    call,
    requestCode: (email: string, headers?: Record<string, string>) =>
      call('POST', '/auth/request-code', { json: { email }, headers }),
    verify: (email: string, code: string) =>
      call('POST', '/auth/verify', { json: { email, code } }),
    signOut: (token: string) => call('POST', '/auth/sign-out', { token }),
    chat: (token: string, json: unknown = newChat(), signal?: AbortSignal) =>
      call('POST', '/chat', { token, json, signal }),
    feedback: (token: string, json: unknown = newFeedback()) =>
      call('POST', '/feedback', { token, json }),
    deleteAccount: (token: string) => call('DELETE', '/account', { token }),
    health: () => call('GET', '/health'),
  };
}

export type Api = ReturnType<typeof apiAt>;

/** Asserts the standard error shape, and returns its message. */
export function assertError(answer: Answer, status: number, code: ErrorCode): string {
  assert.equal(answer.status, status, answer.text);
  assert.match(answer.headers.get('Content-Type') ?? '', /^application\/json/);
  const { error } = errorAnswerSchema.parse(JSON.parse(answer.text));
  assert.equal(error.code, code);
  return error.message;
}

export function assertReply(answer: Answer) {
  assert.equal(answer.status, 200, answer.text);
  return chatAnswerSchema.parse(JSON.parse(answer.text));
}

export const retryAfterHours = (answer: Answer) =>
  Math.ceil(Number(answer.headers.get('Retry-After')) / 3600);

/** Makes the calls all at once, and counts the answers by status. */
export async function inParallel(count: number, call: (index: number) => Promise<Answer>) {
  const answers = await Promise.all(Array.from({ length: count }, (_, index) => call(index)));
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
