import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import Chip from '@/components/Chip';
import { usePalette } from '@/contexts/AppearanceContext';
import useEntryField from '@/hooks/editor/useEntryField';
import useLanguage from '@/hooks/useLanguage';
import { space } from '@/theme/measures';

function unitKeysFor(currency: string, language: string): string[] {
  if (currency === 'KRW' || language === 'ko') return ['만', '천', '000'];
  if (currency === 'JPY' || currency === 'CNY' || language !== 'en') return ['万', '千', '000'];
  return ['000'];
}

/** A browser would move the focus to the pressed key, and so put the keyboard and this bar away. */
const keepingFocus = Platform.select({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

interface AmountKeysProps {
  isEdit: boolean;
  onEnter: () => void;
}

/** The keys that a phone's number pad lacks. */
export default function AmountKeys({ isEdit, onEnter }: AmountKeysProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const language = useLanguage();
  const [typed, setTyped] = useEntryField('amount');
  const [currency] = useEntryField('currency');
  return (
    <View
      role="toolbar"
      aria-label={t('editor.amount.keys')}
      {...keepingFocus}
      style={[styles.bar, { backgroundColor: palette.page, borderColor: palette.rule }]}
    >
      <View style={styles.units}>
        {unitKeysFor(currency, language).map((unit) => (
          <Chip key={unit} label={unit} onPress={() => setTyped(typed + unit)} />
        ))}
      </View>
      <Button
        look="plain"
        icon={isEdit ? 'check' : 'level-down'}
        label={t(isEdit ? 'common.ok' : 'editor.amount.next')}
        onPress={onEnter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: space.edge,
    paddingRight: space.gap,
    borderTopWidth: 1,
  },
  units: { flexDirection: 'row', gap: space.gap },
});
