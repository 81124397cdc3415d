import { useTranslation } from 'react-i18next';

import SegmentedChoice from '@/components/SegmentedChoice';
import useEntryField from '@/hooks/editor/useEntryField';
import { directionIcons } from '@/theme/icons';
import { DIRECTIONS } from '@/types/gift';

export default function DirectionField() {
  const { t } = useTranslation();
  const [direction, setDirection] = useEntryField('direction');
  return (
    <SegmentedChoice
      label={t('editor.direction')}
      segments={DIRECTIONS.map((value) => ({
        value,
        label: t(`gifts.direction.${value}`),
        icon: directionIcons[value],
        tone: value,
      }))}
      value={direction}
      onChange={setDirection}
    />
  );
}
