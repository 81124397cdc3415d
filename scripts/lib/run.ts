import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

type Settings = Record<string, string | undefined>;

/** Keeps Expo's command line from reporting, checking versions or downloading its debugger. */
export const OFFLINE_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const PACKAGE_OF: Record<string, string> = {
  'expo-modules-autolinking': 'expo',
  playwright: '@playwright/test',
  tsc: 'typescript',
};

/** The script behind a package's command. Node runs it with no shell, so alike on every system. */
export function scriptOf(command: string): string {
  const folder = path.resolve('node_modules', PACKAGE_OF[command] ?? command);
  const { bin } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>;
  };
  return path.join(folder, typeof bin === 'string' ? bin : (bin[command] ?? command));
}

export const succeeds = (command: string, args: string[], settings: Settings = {}) =>
  spawnSync(process.execPath, [scriptOf(command), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_EXPO, ...settings },
  }).status === 0;

export function runOrExit(...call: Parameters<typeof succeeds>) {
  if (!succeeds(...call)) process.exit(1);
}
