import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import { labelsOfKinds } from '@/rules/labelChoices';
import type { Journal } from '@/types/journal';

interface LabelFilterProps {
  labels: Journal['labels'];
  labelId: string | undefined;
  onChange: (labelId: string | undefined) => void;
}

export default function LabelFilter({ labels, labelId, onChange }: LabelFilterProps) {
  const { t } = useTranslation();
  const offered = labelsOfKinds(labels, 'relationship', 'organization');
  if (offered.length === 0) return null;
  return (
    <ChipRow scrolls role="radiogroup" label={t('people.filter')}>
      {[{ id: undefined, name: t('gifts.all') }, ...offered].map(({ id, name }) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={name}
          selected={id === labelId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
