import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import type { JSONReport } from '@playwright/test/reporter';

import { ensureBrowser } from './lib/browser';
import { succeeds } from './lib/run';

interface Tally {
  passed: number;
  failed: number;
}

const REPORTS = '.cache/reports';
const BROWSER_REPORT = `${REPORTS}/browser.json`;

const asOneCheck = (ok: boolean): Tally => ({ passed: Number(ok), failed: Number(!ok) });

/** A runner that fails with no failed test to show, as on a file that won't load, counts as one. */
function asReported<Report>(ok: boolean, file: string, count: (report: Report) => Tally): Tally {
  if (!existsSync(file)) return asOneCheck(false);
  const { passed, failed } = count(JSON.parse(readFileSync(file, 'utf8')) as Report);
  return { passed, failed: Math.max(failed, Number(!ok)) };
}

const check = (command: string, args: string) => () =>
  asOneCheck(succeeds(command, args.split(' ')));

const jestTests = (file: string, args: string) => () =>
  asReported<{ numPassedTests: number; numFailedTests: number }>(
    succeeds('jest', [...args.split(' '), '--json', '--outputFile', `${REPORTS}/${file}`]),
    `${REPORTS}/${file}`,
    (report) => ({ passed: report.numPassedTests, failed: report.numFailedTests }),
  );

const browserTests = () =>
  asReported<JSONReport>(
    ensureBrowser() &&
      succeeds('playwright', ['test', '--workers', '2', '--reporter', 'list,json'], {
        PLAYWRIGHT_JSON_OUTPUT_FILE: BROWSER_REPORT,
      }),
    BROWSER_REPORT,
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
  );

const STEPS = {
  Lint: check('eslint', '--max-warnings 0'),
  Formatting: check('prettier', '--check .'),
  Types: check('tsx', 'scripts/typecheck.ts'),
  'Unused code': check('knip', '--no-progress'),
  'Unit tests': jestTests('unit.json', '--ignoreProjects release'),
  'Phone exports and release tests': jestTests('release.json', '--selectProjects release -i'),
  'Web build': check('tsx', 'scripts/build.ts'),
  'Browser tests': browserTests,
};

// What is tested is the release, whatever this shell has set.
delete process.env.RIBBONBOOK_DEMO;
delete process.env.RIBBONBOOK_FAKES;

rmSync(REPORTS, { recursive: true, force: true });
mkdirSync(REPORTS, { recursive: true });

const results = Object.entries(STEPS).map(([name, step]) => {
  console.log(`\n== ${name}`);
  return { name, ...step() };
});
const total = (kind: keyof Tally) => results.reduce((sum, result) => sum + result[kind], 0);

console.log();
for (const { name, failed } of results) console.log(`${failed > 0 ? 'FAILED' : 'ok    '} ${name}`);
console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
