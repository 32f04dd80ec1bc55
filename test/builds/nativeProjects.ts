import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

/** For steps that run Expo's own tools, on a slow machine. */
export const TOOL_TIMEOUT_MS = 600_000;

const OFFLINE = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };

const PREBUILD_READS = [
  ...['package.json', 'app.config.ts', 'tsconfig.json', 'plugins', 'src', 'assets/icons'],
  ...['dev/package.json', 'dev/app.config.ts'],
];

/** Runs a package's script, and returns what it printed. */
export const runTool = (cwd, script, ...args) =>
  execFileSync(process.execPath, [resolve('node_modules', script), ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE },
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** An empty folder that lasts as long as the tests around the call. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'hodie-native-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Generates an Expo root's native projects in a copy of the app, for the tests around the call. */
export function prebuilt(root) {
  const copy = temporaryFolder();
  const folder = join(copy, root);
  beforeAll(() => {
    for (const path of PREBUILD_READS) cpSync(path, join(copy, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
    runTool(folder, '.bin/expo', 'prebuild', '--no-install');
  }, TOOL_TIMEOUT_MS);
  return { folder, read: (path) => readFileSync(join(folder, path), 'utf8') };
}

/** The packages whose native code an Expo root builds in. */
export function linkedPackages(root, platform) {
  const ask = (command, name) =>
    JSON.parse(runTool(root, '.bin/expo-modules-autolinking', command, '-p', name, '--json'));
  const { modules } = ask('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = ask('react-native-config', platform);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}
