import { urlToHttpOptions } from 'node:url';
import { Pool } from 'undici';
import type { Settings } from '../settings';

/** Far more than any reply within the token limit. */
const LARGEST_ANSWER_BYTES = 1_000_000;

type Complete = (request: object, signal: AbortSignal) => Promise<unknown>;

/**
 * Posts to the chat-completions endpoint, once. This is undici's pool because the openai client and
 * the fetch beneath it nearly double the processor time of a chat.
 */
export function createModelClient({ MODEL_URL, MODEL_API_KEY }: Settings): Complete {
  const url = new URL(`${MODEL_URL.replace(/\/$/, '')}/chat/completions`);
  const pool = new Pool(url.origin, { maxResponseSize: LARGEST_ANSWER_BYTES });
  const path = url.pathname;
  const { auth } = urlToHttpOptions(url);
  const headers = {
    'content-type': 'application/json',
    ...(auth && { authorization: `Basic ${Buffer.from(auth).toString('base64')}` }),
    ...(MODEL_API_KEY && { authorization: `Bearer ${MODEL_API_KEY}` }),
  };

  return async (request, signal) => {
    const body = JSON.stringify(request);
    const response = await pool.request({ method: 'POST', path, headers, body, signal });
    if (response.statusCode === 200) return response.body.json();

    await response.body.dump();
    throw Object.assign(new Error('The model refused the call.'), { status: response.statusCode });
  };
}
