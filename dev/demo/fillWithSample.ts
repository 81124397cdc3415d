import { sampleJournal } from '@/dev/sample/sampleJournal';
import { storeEntriesOf } from '@/dev/sample/storeEntries';
import { languageFor } from '@/rules/localeDefaults';
import { localToday } from '@/services/clock';
import type { KeyValueStore } from '@/services/device/keyValue.types';
import { deviceLocale } from '@/services/device/locale';

import drawingAsBase64 from './drawingAsBase64';
import demoFiles from './files';

const EDITION_KEY = 'sample-edition';

/** What is changed in the demo lasts until the day or the device's language changes. */
export default async function fillWithSample(values: KeyValueStore): Promise<void> {
  const language = languageFor(deviceLocale().languages);
  const today = localToday();
  const edition = `${language} ${today}`;
  if ((await values.read(EDITION_KEY)) === edition) return;

  const { journal, drawings } = sampleJournal(language, today);
  await Promise.all(
    [...drawings].map(async ([path, drawing]) =>
      demoFiles.writeBase64(path, await drawingAsBase64(drawing)),
    ),
  );
  await values.remove([...(await values.keys())]);
  await values.writeMany(storeEntriesOf(journal));
  await values.write(EDITION_KEY, edition);
}
