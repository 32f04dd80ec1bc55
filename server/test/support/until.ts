import { setTimeout } from 'node:timers/promises';

/** Waits for something that the server does after it has answered. */
export async function until(holds: () => boolean | Promise<boolean>): Promise<void> {
  for (let look = 0; look < 1000; look++) {
    if (await holds()) return;
    await setTimeout(20);
  }
  throw new Error(`This never came true: ${String(holds)}`);
}
