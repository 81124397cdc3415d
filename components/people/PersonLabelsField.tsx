import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import FormField from '@/components/FormField';
import LabelNameSheet from '@/components/labels/LabelNameSheet';
import { labelsOfKinds } from '@/rules/labelChoices';
import type { PersonEntry } from '@/rules/people/personEntry';
import type { Journal } from '@/types/journal';
import type { LabelChoice } from '@/types/label';
import foldText from '@/utils/foldText';

interface PersonLabelsFieldProps {
  kind: 'relationship' | 'organization';
  labels: Journal['labels'];
}

const identityOf = ({ id, kind, name }: LabelChoice) => id ?? `${kind} ${name}`;

/** A new label lives in the form alone, until the person is saved. */
export default function PersonLabelsField({ kind, labels }: PersonLabelsFieldProps) {
  const { t } = useTranslation();
  const { field } = useController<PersonEntry, 'labels'>({ name: 'labels' });
  const [unsaved, setUnsaved] = useState<readonly LabelChoice[]>([]);
  const [isNaming, setNaming] = useState(false);
  const offered = [...labelsOfKinds(labels, kind), ...unsaved];
  const chosen = new Set(field.value.map(identityOf));

  const setChosen = (label: LabelChoice, isChosen: boolean) => {
    const others = field.value.filter((other) => identityOf(other) !== identityOf(label));
    field.onChange(isChosen ? [...others, label] : others);
  };
  const chooseNamed = (name: string) => {
    const known = offered.find((label) => foldText(label.name) === foldText(name));
    if (!known) setUnsaved([...unsaved, { kind, name }]);
    setChosen(known ?? { kind, name }, true);
  };

  return (
    <FormField label={t(`labels.kind.${kind}`)}>
      <ChipRow label={t(`labels.kind.${kind}`)}>
        {offered.map((label) => {
          const isChosen = chosen.has(identityOf(label));
          return (
            <Chip
              key={identityOf(label)}
              role="checkbox"
              label={label.name}
              selected={isChosen}
              onPress={() => setChosen(label, !isChosen)}
            />
          );
        })}
        <Chip icon="plus" label={t(`labels.add.${kind}`)} onPress={() => setNaming(true)} />
      </ChipRow>
      {isNaming && (
        <LabelNameSheet kind={kind} onSubmit={chooseNamed} onClose={() => setNaming(false)} />
      )}
    </FormField>
  );
}
