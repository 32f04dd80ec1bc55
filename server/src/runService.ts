export interface Service {
  stop(): Promise<void>;
}

function exitWith(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

/** Runs a service as this process, until SIGTERM or SIGINT. A failure to start is one line. */
export function runService(start: () => Promise<Service>): void {
  const signalled = new Promise((resolve) => {
    // Not `once`: npm repeats the terminal's signal, and a repeat must not cut the stop short.
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });

  async function run() {
    const service = await start();
    await signalled;
    await service.stop();
    process.exit(0);
  }
  run().catch(exitWith);
}
