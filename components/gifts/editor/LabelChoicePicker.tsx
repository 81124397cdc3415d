import { useTranslation } from 'react-i18next';

import OptionPicker from '@/components/OptionPicker';
import useTextProblem from '@/hooks/useTextProblem';
import { choiceOfLabel } from '@/rules/entry/startingEntries';
import { labelsOfKinds } from '@/rules/labelChoices';
import { useJournalStore } from '@/stores/journalStore';
import { TEXT_LIMITS } from '@/types/fields';
import { type LabelKind, labelSchema, type LabelChoice } from '@/types/label';

interface LabelChoicePickerProps {
  words: 'shop' | 'newPersonLabel';
  /** A new label is of the first kind. */
  kinds: readonly [LabelKind, ...LabelKind[]];
  value: LabelChoice | null;
  onChange: (choice: LabelChoice | null) => void;
}

/** Picks one label, or names a new one that the save will make. */
export default function LabelChoicePicker({
  words,
  kinds,
  value,
  onChange,
}: LabelChoicePickerProps) {
  const { t } = useTranslation();
  const describe = useTextProblem();
  const labels = useJournalStore((state) => state.journal.labels);

  const add = (name: string) => {
    const problem = labelSchema.shape.name.safeParse(name).error?.issues[0]?.message;
    if (!problem) onChange({ kind: kinds[0], name });
    return describe(problem, TEXT_LIMITS.label);
  };

  return (
    <OptionPicker
      label={t(`editor.${words}.label`)}
      searchLabel={t(`editor.${words}.search`)}
      text={value?.name ?? t(`editor.${words}.placeholder`)}
      isPlaceholder={!value}
      options={[
        { value: '', label: t(`editor.${words}.none`) },
        ...labelsOfKinds(labels, ...kinds).map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value ? value.id : ''}
      onChange={(id) => onChange(choiceOfLabel(labels.get(id)))}
      onAdd={add}
    />
  );
}
