import { labelAdded, labelMoved, labelRemoved, labelRenamed } from '@/rules/labelActions';
import type { LabelKind } from '@/types/label';

import { commitEdit } from './journalStore';

export const addLabel = (kind: LabelKind, name: string) =>
  commitEdit((journal, context) => labelAdded(journal, kind, name, context));

export const renameLabel = (labelId: string, name: string) =>
  commitEdit((journal) => labelRenamed(journal, labelId, name));

export const moveLabel = (labelId: string, places: number) =>
  commitEdit((journal) => labelMoved(journal, labelId, places));

export const removeLabel = (labelId: string) =>
  commitEdit((journal, context) => labelRemoved(journal, labelId, context));
