import { asyncLoop } from '@noble/hashes/utils.js';

import {
  checkedOutline,
  checkedRecord,
  checkIds,
  type RecordOf,
} from '@/rules/backup/manifestChecks';
import type { Manifest } from '@/types/backup';
import type { TableName } from '@/types/journal';

const SLICE_MS = 30;

async function checkedRows<Name extends TableName>(name: Name, rows: readonly unknown[]) {
  const checked: RecordOf<Name>[] = [];
  await asyncLoop(rows.length, SLICE_MS, (index) => checked.push(checkedRecord(name, rows[index])));
  return checked;
}

/** The one check that export and import share. It runs in slices, so that the screen stays alive. */
export default async function checkManifest(unchecked: unknown): Promise<Manifest> {
  const outline = checkedOutline(unchecked);
  const manifest = {
    exportedAt: outline.exportedAt,
    people: await checkedRows('people', outline.people),
    gifts: await checkedRows('gifts', outline.gifts),
    photos: await checkedRows('photos', outline.photos),
    labels: await checkedRows('labels', outline.labels),
    settings: checkedRecord('settings', outline.settings),
  };
  checkIds(manifest);
  return manifest;
}
