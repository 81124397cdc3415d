import { readdirSync, readFileSync } from 'node:fs';

import { runOrExit } from './lib/run';

const wanted = process.argv.slice(2);

const propertyTests = readdirSync('test', { recursive: true, encoding: 'utf8' })
  .map((file) => `test/${file.replaceAll('\\', '/')}`)
  .filter((file) => file.endsWith('.test.ts') && readFileSync(file, 'utf8').includes('fast-check'))
  .filter((file) => wanted.length === 0 || wanted.some((part) => file.includes(part)));

if (propertyTests.length === 0) {
  console.error(`No property test has "${wanted.join('" or "')}" in its path.`);
  process.exit(1);
}

runOrExit('jest', ['--verbose', '--runTestsByPath', ...propertyTests], {
  RIBBONBOOK_FUZZ_SECONDS: process.env.RIBBONBOOK_FUZZ_SECONDS ?? '20',
});
