import { CRASH_FRAME_LIMIT, ERROR_TYPES, type ActivityEntry } from '../../contract/activity';

const FRAME_POSITION = /:(\d{1,9}):(\d{1,9})\)?$/gm;

/** An error's type and stack positions. Its message may quote the user, so it is left out. */
export function crashReport(thrown: unknown, at: string): ActivityEntry {
  const error = thrown instanceof Error ? thrown : undefined;
  const stack = error?.stack?.replace(error.message, '') ?? '';
  return {
    kind: 'crash',
    at,
    errorType: ERROR_TYPES.find((type) => type === error?.name) ?? 'Other',
    frames: [...stack.matchAll(FRAME_POSITION)]
      .slice(0, CRASH_FRAME_LIMIT)
      .map(([, line, column]) => ({ line: Number(line), column: Number(column) })),
  };
}
