import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { urlToHttpOptions } from 'node:url';
import type { Settings } from '../settings';

type Complete = (request: object, signal: AbortSignal) => Promise<unknown>;

/**
 * Posts to the chat-completions endpoint, once. This is node:http because the openai client and
 * the fetch beneath it nearly double the processor time of a chat.
 */
export function createModelClient({ MODEL_URL, MODEL_API_KEY }: Settings): Complete {
  const url = new URL(`${MODEL_URL.replace(/\/$/, '')}/chat/completions`);
  const transport = url.protocol === 'https:' ? https : http;
  const { hostname, port, path, auth } = urlToHttpOptions(url);
  const headers = {
    'Content-Type': 'application/json',
    ...(MODEL_API_KEY && { Authorization: `Bearer ${MODEL_API_KEY}` }),
  };

  return async (request, signal) => {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      transport
        .request({ method: 'POST', hostname, port, path, auth, headers, signal }, resolve)
        .on('error', reject)
        .end(JSON.stringify(request));
    });
    let body = '';
    response.setEncoding('utf8').on('data', (text: string) => (body += text));
    await once(response, 'end');

    if (response.statusCode === 200) return JSON.parse(body);
    throw Object.assign(new Error('The model refused the call.'), { status: response.statusCode });
  };
}
