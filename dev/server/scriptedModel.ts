import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import * as z from 'zod';
import { listen } from '../../server/src/http/listen';
import type { Service } from '../../server/src/runService';
import { LOOPBACK } from './loopback';

const LINES = [
  'That sounds like a lot to carry. What weighs on you most?',
  'Thank you for telling me. Which part of this is up to you?',
  'It makes sense that you feel that way. What would you say to a friend in your place?',
  'You need not settle it all today. What is one small step that you could take?',
];

const completionRequestSchema = z.object({
  model: z.string(),
  messages: z.array(
    z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() }),
  ),
});

export interface ModelCall extends z.infer<typeof completionRequestSchema> {
  headers: IncomingHttpHeaders;
  /** For answers that break the protocol. */
  response: ServerResponse;
  reply(content: string | null): void;
}

export type Script = (call: ModelCall) => void;

export interface ScriptedModel extends Service {
  url: string;
}

export const replyFromScript: Script = ({ messages, reply }) => {
  const repliesSoFar = messages.filter(({ role }) => role === 'assistant').length;
  reply(`${LINES[repliesSoFar % LINES.length]} (This is a scripted reply.)`);
};

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** A server with the OpenAI chat-completions protocol and no model behind it. */
export async function startScriptedModel(script = replyFromScript): Promise<ScriptedModel> {
  async function complete(request: IncomingMessage, response: ServerResponse) {
    const { model, messages } = completionRequestSchema.parse(await json(request));
    const reply = (content: string | null) =>
      sendJson(response, 200, {
        id: `chatcmpl-${randomUUID()}`,
        object: 'chat.completion',
        created: Math.floor(Date.now() / 1000),
        model,
        choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
      });
    script({ model, messages, headers: request.headers, response, reply });
  }

  function route(request: IncomingMessage, response: ServerResponse) {
    const refuse = (status: number, message: string) =>
      sendJson(response, status, { error: { type: 'invalid_request_error', message } });

    if (request.method === 'POST' && request.url === '/v1/chat/completions') {
      complete(request, response).catch((error: Error) => refuse(400, error.message));
    } else {
      refuse(404, 'Only POST /v1/chat/completions is scripted.');
    }
  }

  const { port, stop } = await listen(route, 0, LOOPBACK);
  return { url: `http://${LOOPBACK}:${port}/v1`, stop };
}
