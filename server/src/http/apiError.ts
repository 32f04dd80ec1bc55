import type { ErrorCode } from '../../../contract/api';

const ANSWERS: Record<ErrorCode, [status: number, message: string]> = {
  invalid_request: [400, 'The request is not valid.'],
  unknown_time_zone: [400, 'timeZone: Must be an IANA name, such as Europe/Rome'],
  unauthorized: [401, 'The token is missing or no longer valid. Sign in again.'],
  invalid_code: [401, 'The code is wrong, used or expired.'],
  not_found: [404, 'There is nothing at this address.'],
  too_large: [413, 'The body is too large.'],
  too_many_codes: [429, 'Too many codes were requested. Try again later.'],
  too_much_feedback: [429, 'Too much feedback was sent in a day. Try again later.'],
  daily_limit: [429, "Today's free messages are used up."],
  internal: [500, 'Something went wrong on the server.'],
  model_failed: [502, 'The companion could not answer.'],
  mail_failed: [503, 'The email could not be sent.'],
  unavailable: [503, 'The server cannot reach its database.'],
  model_late: [504, 'The companion took too long to answer.'],
};

interface Details extends ErrorOptions {
  status?: number;
  message?: string;
  retryAfterSeconds?: number;
}

/** A failure that the client is told about. Its cause is only logged. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, details: Details = {}) {
    const [status, message] = ANSWERS[code];
    super(details.message ?? message, details);
    this.code = code;
    this.status = details.status ?? status;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}
