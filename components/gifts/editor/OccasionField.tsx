import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import FormField from '@/components/FormField';
import useEntryField from '@/hooks/editor/useEntryField';
import { occasionIcons } from '@/theme/icons';
import { type Occasion, OCCASIONS } from '@/types/gift';

export default function OccasionField() {
  const { t } = useTranslation();
  const [chosen, setChosen] = useEntryField('occasion');
  const [title, setTitle] = useEntryField('title');

  const toggle = (occasion: Occasion) => {
    if (occasion === chosen) return setChosen(null);
    const isOwnTitle = title.trim() !== '' && !(chosen && title === t(`editor.titleFor.${chosen}`));
    if (!isOwnTitle) setTitle(t(`editor.titleFor.${occasion}`));
    setChosen(occasion);
  };

  return (
    <FormField label={t('editor.occasion')}>
      <ChipRow scrolls role="radiogroup" label={t('editor.occasion')}>
        {OCCASIONS.map((occasion) => (
          <Chip
            key={occasion}
            role="radio"
            icon={occasionIcons[occasion]}
            label={t(`gifts.occasion.${occasion}`)}
            selected={occasion === chosen}
            onPress={() => toggle(occasion)}
          />
        ))}
      </ChipRow>
    </FormField>
  );
}
