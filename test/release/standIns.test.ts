import path from 'node:path';

import { standInsChosenBy } from '@/scripts/lib/standIns';

test('a build with no settings replaces no adapter', () => {
  expect(standInsChosenBy({})).toEqual({});
});

test('a build replaces just the adapters that its setting names', () => {
  expect(standInsChosenBy({ RIBBONBOOK_FAKES: 'files, keyValue' })).toEqual({
    '@/services/device/files': path.resolve('dev/fakes/files'),
    '@/services/device/keyValue': path.resolve('dev/fakes/keyValue'),
  });
});

test('a misspelt fake stops the build, which would otherwise use the real device', () => {
  expect(() => standInsChosenBy({ RIBBONBOOK_FAKES: 'keyvalue' })).toThrow('"keyvalue"');
});
