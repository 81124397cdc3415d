import { spawnSync } from 'node:child_process';

import { scriptOf } from '@/scripts/lib/run';

/** The lines that the project's own lint rules would refuse in a file at this path. */
function refusedIn(file, lines) {
  const { stdout } = spawnSync(
    process.execPath,
    [scriptOf('eslint'), '--format', 'json', '--stdin', '--stdin-filename', file],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  const refusals = JSON.parse(stdout)[0].messages.filter(({ ruleId }) =>
    /restricted|no-console|no-explicit-any/.test(ruleId),
  );
  return lines.filter((_, index) => refusals.some(({ line }) => line === index + 1));
}

const MISSING_FROM_HERMES = [
  'names.toSorted();',
  "new Intl.PluralRules('en');",
  "new Intl.DisplayNames('en', { type: 'currency' });",
  "new Intl.RelativeTimeFormat('en');",
  'new Intl.Segmenter();',
  "Intl.supportedValuesOf('currency');",
  'numbers.formatToParts(1);',
  'crypto.getRandomValues(bytes);',
  'globalThis.crypto.getRandomValues(bytes);',
];

test.each([
  {
    file: 'utils/example.ts',
    refused: [...MISSING_FROM_HERMES, 'a.localeCompare(b);', "import '@/types/gift';"],
    allowed: ['new Intl.Collator().compare(a, b);'],
  },
  {
    file: 'services/device/example.web.ts',
    refused: ["import '@/dev/seedBrowser';", "import '@/services/storage/storeFormat';"],
    allowed: [...MISSING_FROM_HERMES, "import 'idb-keyval';"],
  },
  {
    file: 'rules/example.ts',
    refused: ["import 'react';", "import '@/services/device/files';", 'new Date();', 'Date.now();'],
    allowed: ["import '@/types/gift';", 'new Date(now);'],
  },
  {
    file: 'components/Example.tsx',
    refused: [
      "import 'expo-haptics';",
      "import '../services/device/files';",
      "import '@/test/support/records';",
      'let loose: any;',
      'console.log(1);',
      '<Text>Save</Text>;',
      '<Text>保存</Text>;',
      '<Icon aria-label="Save" />;',
      '<Icon color="#fff" />;',
      "<View style={{ backgroundColor: 'white' }} />;",
    ],
    allowed: ["import 'expo-image';", "<Text>{t('save')} · {count}</Text>;"],
  },
])('the linter guards $file', ({ file, refused, allowed }) => {
  expect(refusedIn(file, [...refused, ...allowed])).toEqual(refused);
});
