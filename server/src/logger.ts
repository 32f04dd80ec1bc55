import { pino, type DestinationStream, type Level, type Logger } from 'pino';

interface ErrorOutline {
  type: string;
  code?: string;
  status?: number;
  frames?: string[];
  cause?: ErrorOutline;
}

/** A system code (ECONNREFUSED) or an SQLSTATE (57P01). A model's server may put anything here. */
const MACHINE_CODE = /^([A-Z_]+|[0-9A-Z]{5})$/;

/**
 * An error without its message: mail servers quote the address in theirs, models the prompt, and
 * PostgreSQL the row.
 */
export function outlineError(error: unknown): ErrorOutline {
  if (!(error instanceof Error)) return { type: typeof error };

  const { code, status, responseCode } = error as Error & Record<string, unknown>;
  return {
    type: error.constructor.name,
    code: typeof code === 'string' && MACHINE_CODE.test(code) ? code : undefined,
    status: [status, responseCode].find((value) => typeof value === 'number'),
    frames: error.stack
      ?.split('\n')
      .slice(error.message.split('\n').length)
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : outlineError(error.cause),
  };
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: outlineError } }, destination);
}
