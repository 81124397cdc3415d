import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import TextBox, { type TextBoxProps } from './TextBox';

export default function SearchField(box: TextBoxProps) {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      icon="search"
      placeholder={box.label}
      enterKeyHint="search"
      autoCapitalize="none"
      spellCheck={false}
      trailing={
        box.value !== '' && (
          <IconButton
            icon="times-circle"
            size={18}
            tone="muted"
            label={t('common.clear')}
            onPress={() => box.onChangeText('')}
          />
        )
      }
      {...box}
    />
  );
}
