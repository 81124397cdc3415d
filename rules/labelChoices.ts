import type { Journal } from '@/types/journal';
import { type Label, LABEL_KINDS, type LabelKind, type LabelChoice } from '@/types/label';
import type { Person } from '@/types/person';
import foldText from '@/utils/foldText';
import memoizeWeakly from '@/utils/memoizeWeakly';

type Labels = Journal['labels'];

const inUserOrder = (a: Label, b: Label) =>
  LABEL_KINDS.indexOf(a.kind) - LABEL_KINDS.indexOf(b.kind) || a.sortOrder - b.sortOrder;

const orderedLabels = memoizeWeakly((labels: Labels) => labels.all().slice().sort(inUserOrder));

export const labelsOfKinds = (labels: Labels, ...kinds: LabelKind[]) =>
  orderedLabels(labels).filter((label) => kinds.includes(label.kind));

export const labelsOfPerson = (labels: Labels, person: Person) =>
  labels.pick(person.labelIds).sort(inUserOrder);

/** Names are unique within a kind, whatever their case, width, spaces, accents or kana. */
export function labelNamed(labels: Labels, kind: LabelKind, name: string): Label | undefined {
  const folded = foldText(name);
  return labelsOfKinds(labels, kind).find((label) => foldText(label.name) === folded);
}

/** The ids that an editor's choices stand for, and the labels that the save has to make for them. */
export function settleLabelChoices(
  labels: Labels,
  choices: readonly LabelChoice[],
  newId: () => string,
): { ids: string[]; made: Label[] } {
  const made: Label[] = [];
  const ids = choices.map(({ id, kind, name }) => {
    const known = labels.changed(made);
    const existing = known.get(id) ?? labelNamed(known, kind, name);
    if (existing) return existing.id;
    const sortOrder = (labelsOfKinds(known, kind).at(-1)?.sortOrder ?? -1) + 1;
    const label = { id: newId(), kind, name, sortOrder };
    made.push(label);
    return label.id;
  });
  return { ids: [...new Set(ids)], made };
}
