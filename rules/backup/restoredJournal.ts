import { journalOf } from '@/rules/journal';
import type { Manifest } from '@/types/backup';
import type { Journal } from '@/types/journal';

/**
 * The journal that a backup holds, given where each photo's file now is. A photo that came with no
 * file is left out, and its gift stays.
 */
export default function restoredJournal(
  { people, gifts, photos, labels, settings, exportedAt }: Manifest,
  pathsById: ReadonlyMap<string, string>,
): Journal {
  return journalOf(
    {
      people,
      labels,
      gifts: gifts.map((gift) => ({
        ...gift,
        photoIds: gift.photoIds.filter((id) => pathsById.has(id)),
      })),
      photos: photos.flatMap((photo) => {
        const filePath = pathsById.get(photo.id);
        return filePath === undefined ? [] : { ...photo, filePath };
      }),
    },
    { ...settings, lastBackupAt: exportedAt },
  );
}
