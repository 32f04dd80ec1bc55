import type { ErrorCode } from '../../contract/api';
import { Refusal } from '../rules/errors';
import { formatCount } from '../rules/format';

/** The server's own codes, and what can go wrong on the way to it. */
export type ApiFailure = ErrorCode | 'unreachable' | 'late';

const FOR_THE_USER: Partial<Record<ApiFailure, string>> = {
  unreachable: "The server couldn't be reached.",
  unavailable: 'The server is away for the moment.',
  late: 'The answer took too long.',
  model_late: 'The answer took too long.',
  model_failed: "The companion couldn't answer.",
  unauthorized: 'You need to sign in first.',
  invalid_code: "That code isn't right, or it has expired.",
  too_many_codes: 'Too many codes have been asked for.',
  mail_failed: "The email couldn't be sent. Check the address, or try again later.",
  daily_limit: 'It was over the daily limit.',
};

function describeWait(seconds: number) {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

export class ApiError extends Refusal {
  readonly code: ApiFailure;

  constructor(code: ApiFailure, retryAfterSeconds = 0) {
    const message = FOR_THE_USER[code] ?? 'Something went wrong on the server.';
    super(
      code === 'too_many_codes' && retryAfterSeconds > 0
        ? `${message} Try again in ${describeWait(retryAfterSeconds)}.`
        : message,
    );
    this.code = code;
  }
}

export const failedWith = (error: unknown, ...codes: ApiFailure[]) =>
  error instanceof ApiError && codes.includes(error.code);
