// Only Node's own modules are loaded here, so any test runner's loader can import this file.
import { fork } from 'node:child_process';
import path from 'node:path';
import type { Environment } from '../../server/src/settings';
import { LOOPBACK } from './loopback';

const PROJECT_ROOT = path.join(__dirname, '../..');

/** How to reach PostgreSQL is inherited. A real model or mail server of the developer's is not. */
const INHERITED = /^(PATH|HOME|TMPDIR|DATABASE_URL|PG[A-Z]+)$/;

export interface Program {
  /** All that it has printed so far, on both streams. */
  output(): string;
  /** Rejects when the program ends without having printed a match. */
  printed(pattern: RegExp): Promise<RegExpExecArray>;
  exitCode: Promise<number | null>;
  /** Sends SIGTERM, and rejects unless the program then ends cleanly. */
  stop(): Promise<void>;
}

export interface ServerProcess extends Program {
  url: string;
}

/** Runs a TypeScript file, named from the project's root, as a process of its own. */
export function spawnProgram(entry: string, environment: Environment): Program {
  const inherited = Object.entries(process.env).filter(([name]) => INHERITED.test(name));
  const child = fork(entry, {
    cwd: PROJECT_ROOT,
    execArgv: ['--import', 'tsx'],
    env: { ...Object.fromEntries(inherited), ...environment } as NodeJS.ProcessEnv,
    silent: true,
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exitCode = new Promise<number | null>((resolve, reject) => {
    child.on('close', resolve).on('error', reject);
  });
  const endedError = () =>
    new Error(`${entry} ended with ${child.exitCode ?? child.signalCode}:\n${output}`);

  return {
    exitCode,
    output: () => output,
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        function check() {
          const match = pattern.exec(output);
          if (match) resolve(match);
          else child.stdout?.once('data', check);
        }
        check();
        exitCode.then(() => reject(endedError()), reject);
      }),
    async stop() {
      child.kill('SIGTERM');
      if ((await exitCode) !== 0) throw endedError();
    },
  };
}

export async function spawnServer(entry: string, environment: Environment): Promise<ServerProcess> {
  const program = spawnProgram(entry, { PORT: '0', ...environment });
  const [, port] = await program.printed(/listening on port (\d+)\D/);
  return { ...program, url: `http://${LOOPBACK}:${port}` };
}

/**
 * The server, its stand-ins and the dev routes, on a new database that `stop` drops.
 * `environment` takes the server's settings; without PORT, a free port is chosen.
 */
export function spawnTemporaryStack(environment: Environment = {}): Promise<ServerProcess> {
  return spawnServer('dev/server/temporaryMain.ts', environment);
}
