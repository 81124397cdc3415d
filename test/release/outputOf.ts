import { execFileSync } from 'node:child_process';

import { OFFLINE_EXPO, scriptOf } from '@/scripts/lib/run';

const isForTests = (name) => /^(NODE_ENV$|JEST_|RIBBONBOOK_)/.test(name);

/** Runs one of the project's commands as a release would, and gives what it printed. */
export default function outputOf(command, ...args) {
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !isForTests(name)));
  return execFileSync(process.execPath, [scriptOf(command), ...args], {
    env: { ...env, ...OFFLINE_EXPO },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
