import type { Gift } from '@/types/gift';
import type { JournalRecords, JournalTables, TableName } from '@/types/journal';
import type { Person } from '@/types/person';
import type { Photo } from '@/types/photo';

/** The first table in which one of `records` names something that `tables` does not hold. */
export function tableWithBrokenReference(
  { people, gifts, photos, labels }: JournalTables,
  records: Partial<JournalRecords>,
): TableName | undefined {
  const personHolds = (person: Person) => person.labelIds.every((id) => labels.get(id));
  const giftHolds = ({ id, personId, shopLabelId, returnForId, photoIds }: Gift) =>
    (personId === undefined || people.get(personId)) &&
    (shopLabelId === undefined || labels.get(shopLabelId)) &&
    (returnForId === undefined || gifts.get(returnForId)) &&
    photoIds.every((photoId) => photos.get(photoId)?.giftId === id);
  const photoHolds = (photo: Photo) => gifts.get(photo.giftId)?.photoIds.includes(photo.id);

  if (!(records.people ?? []).every(personHolds)) return 'people';
  if (!(records.gifts ?? []).every(giftHolds)) return 'gifts';
  if (!(records.photos ?? []).every(photoHolds)) return 'photos';
  return undefined;
}
