import { giftSchema } from '@/types/gift';
import type { Journal, JournalChange } from '@/types/journal';
import { labelSchema } from '@/types/label';
import { personSchema } from '@/types/person';
import { photoSchema } from '@/types/photo';
import { settingsSchema } from '@/types/settings';

import { applyChange } from './journal';
import { tableWithBrokenReference } from './references';

/** The journal after a change. Throws rather than let in a record that could not be read back. */
export default function afterCheckedChange(
  journal: Journal,
  { put = {}, remove, settings }: JournalChange,
): Journal {
  const records = {
    people: put.people?.map((person) => personSchema.parse(person)),
    gifts: put.gifts?.map((gift) => giftSchema.parse(gift)),
    photos: put.photos?.map((photo) => photoSchema.parse(photo)),
    labels: put.labels?.map((label) => labelSchema.parse(label)),
  };
  const next = applyChange(journal, {
    put: records,
    remove,
    settings: settings && settingsSchema.parse({ ...journal.settings, ...settings }),
  });
  const brokenTable = tableWithBrokenReference(next, records);
  if (brokenTable) throw new Error(`A record in ${brokenTable} names one that is gone`);
  return next;
}
