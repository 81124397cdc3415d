import type { EditContext, Journal, JournalChange } from '@/types/journal';
import type { LabelKind } from '@/types/label';

import { labelNamed, labelsOfKinds, settleLabelChoices } from './labelChoices';

type Labels = Journal['labels'];

/** A label may take another spelling of its own name. */
export function isLabelNameTaken(labels: Labels, kind: LabelKind, name: string, ownId?: string) {
  const holder = labelNamed(labels, kind, name);
  return holder !== undefined && holder.id !== ownId;
}

export const recordsWithLabel = ({ people, timeline }: Journal, labelId: string) => ({
  people: people.all().filter((person) => person.labelIds.includes(labelId)),
  gifts: timeline.filter((gift) => gift.shopLabelId === labelId),
});

/** Adds it at the end of its list, unless the name is taken. */
export function labelAdded(
  { labels }: Journal,
  kind: LabelKind,
  name: string,
  { newId }: EditContext,
): JournalChange {
  return { put: { labels: settleLabelChoices(labels, [{ kind, name }], newId).made } };
}

export function labelRenamed({ labels }: Journal, labelId: string, name: string): JournalChange {
  const label = labels.get(labelId);
  if (!label || isLabelNameTaken(labels, label.kind, name, labelId)) return {};
  return { put: { labels: [{ ...label, name }] } };
}

/** Moves it down its list, or up for a negative number of places, as far as the list goes. */
export function labelMoved({ labels }: Journal, labelId: string, places: number): JournalChange {
  const moving = labels.get(labelId);
  if (!moving) return {};
  const before = labelsOfKinds(labels, moving.kind);
  const after = before.filter((label) => label !== moving);
  after.splice(Math.max(0, before.indexOf(moving) + places), 0, moving);
  const renumbered = after.flatMap((label, sortOrder) =>
    label.sortOrder === sortOrder ? [] : { ...label, sortOrder },
  );
  return { put: { labels: renumbered } };
}

export function labelRemoved(
  journal: Journal,
  labelId: string,
  { now }: EditContext,
): JournalChange {
  const labelled = recordsWithLabel(journal, labelId);
  const people = labelled.people.map((person) => ({
    ...person,
    labelIds: person.labelIds.filter((id) => id !== labelId),
    updatedAt: now,
  }));
  const gifts = labelled.gifts.map((gift) => ({ ...gift, shopLabelId: undefined, updatedAt: now }));
  return { put: { people, gifts }, remove: { labels: [labelId] } };
}
