/** An error whose message was written for the user, and is shown as it is. */
export class Refusal extends Error {}

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);
