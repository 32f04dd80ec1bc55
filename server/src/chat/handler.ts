import type { RequestHandler } from 'express';
import { chatBodySchema, type ChatAnswer, type ChatBody } from '../../../contract/api';
import { readTokenHash } from '../auth/sessions';
import { parseInput } from '../http/body';
import type { Services } from '../services';
import { takeChat } from './allowance';

const CLIENT_LEFT = new Error('The client left before the reply.');

export function chat(services: Services): RequestHandler {
  async function answer(
    tokenHash: string,
    body: ChatBody,
    modelCall: AbortController,
  ): Promise<ChatAnswer> {
    const { remaining, giveBack } = await takeChat(services, tokenHash, body);
    try {
      const reply = await services.askCompanion(body.messages, modelCall);
      modelCall.signal.throwIfAborted();
      return { ...reply, remaining };
    } catch (error) {
      await giveBack();
      throw error;
    }
  }

  return async (request, response) => {
    const tokenHash = readTokenHash(request);
    const body = parseInput(chatBodySchema, request.body);

    const modelCall = new AbortController();
    response.on('close', () => {
      if (!response.writableEnded) modelCall.abort(CLIENT_LEFT);
    });
    try {
      response.json(await services.pendingWork.track(answer(tokenHash, body, modelCall)));
    } catch (error) {
      // Nobody is left to answer, and the request is already logged as aborted.
      if (error !== CLIENT_LEFT) throw error;
    }
  };
}
