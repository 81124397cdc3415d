import { readdirSync, readFileSync } from 'node:fs';

import outputOf from './outputOf';

const FOLDER = '.cache/release';

// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** The project's own files in a platform's bundles, by their source maps. */
function filesBundledFor(platform) {
  const bundles = `${FOLDER}/_expo/static/js/${platform}`;
  return readdirSync(bundles)
    .filter((file) => file.endsWith('.map'))
    .map((file) => JSON.parse(readFileSync(`${bundles}/${file}`, 'utf8')))
    .flatMap((map) => map.sources ?? map.sections.flatMap((section) => section.map.sources))
    .map((source) => source.replaceAll('\\', '/').replace(/^\//, ''))
    .filter((source) => !source.includes('node_modules/'));
}

beforeAll(() => {
  outputOf('expo', 'export', '--source-maps', '--output-dir', FOLDER, ...bytecode);
}, 1_800_000);

test.each([
  ['android', 'services/device/keyValue.ts'],
  ['ios', 'services/device/keyValue.ts'],
  ['web', 'services/device/keyValue.web.ts'],
])('the %s release holds the app and nothing made for development', (platform, realAdapter) => {
  const files = filesBundledFor(platform);

  expect(files).toEqual(expect.arrayContaining(['app/_layout.tsx', realAdapter]));
  expect(files.filter((file) => /^(dev|test|bench|scripts|plugins)\//.test(file))).toEqual([]);
});
