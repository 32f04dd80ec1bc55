import type { RequestHandler } from 'express';
import { requestCodeBodySchema, verifyBodySchema, type VerifyAnswer } from '../../../contract/api';
import { ApiError } from '../http/apiError';
import { parseInput } from '../http/body';
import type { Services } from '../services';
import { generateCode, redeemCode, storeCode } from './codes';
import { endSession, readTokenHash } from './sessions';

/** Never looks at the accounts, so neither its answer nor its timing tells who has one. */
export function requestCode(services: Services): RequestHandler {
  const { codeLimits, mailCode, pendingWork } = services;

  async function sendCode(email: string, clientAddress: string) {
    await codeLimits.take(email, clientAddress);
    const code = generateCode();
    try {
      await mailCode(email, code);
    } catch (cause) {
      await codeLimits.giveBack(email);
      throw new ApiError('mail_failed', { cause });
    }
    // Stored last, so that a failed resend leaves the earlier code working.
    await storeCode(services, { email, code });
  }

  return async (request, response) => {
    const { email } = parseInput(requestCodeBodySchema, request.body);
    await pendingWork.track(sendCode(email, request.ip ?? 'unknown'));
    response.status(204).end();
  };
}

export function verifyCode(services: Services): RequestHandler {
  return async (request, response) => {
    const token = await redeemCode(services, parseInput(verifyBodySchema, request.body));
    if (!token) throw new ApiError('invalid_code');
    response.set('Cache-Control', 'no-store').json({ token } satisfies VerifyAnswer);
  };
}

export function signOut({ database }: Services): RequestHandler {
  return async (request, response) => {
    if (!(await endSession(database, readTokenHash(request)))) throw new ApiError('unauthorized');
    response.status(204).end();
  };
}
