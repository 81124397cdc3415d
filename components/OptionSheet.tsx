import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListInstance, StyleSheet, View } from 'react-native';

import { textMatcher } from '@/rules/search/textMatcher';
import { space } from '@/theme/measures';
import foldText from '@/utils/foldText';
import { tidyText } from '@/utils/text';

import AddNamedRow from './AddNamedRow';
import AppText from './AppText';
import FieldError from './FieldError';
import OptionRow from './OptionRow';
import SearchField from './SearchField';
import Sheet from './Sheet';

const ROWS_ABOVE_CHOSEN = 2;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface OptionSheetProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Names a search field above the options. */
  searchLabel?: string;
  /** Offers to add a searched name that is no option. It returns a message to refuse the name. */
  onAdd?: (name: string) => string | undefined;
}

export default function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  searchLabel,
  onAdd,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const name = tidyText(query);
  const matches = textMatcher(query);
  const shown = options.filter(
    (option) => !name || matches(`${option.label} ${option.detail ?? ''}`),
  );
  const exact = name
    ? shown.find((option) => foldText(option.label) === foldText(name))
    : undefined;
  const canAdd = onAdd !== undefined && name !== '' && !exact;

  // A list without a search is short and even, so it is drawn whole and opens at the chosen row.
  const list = useRef<FlatListInstance>(null);
  const showChosen = (_width: number, height: number) => {
    const rowsAbove = options.findIndex((option) => option.value === value) - ROWS_ABOVE_CHOSEN;
    if (rowsAbove > 0)
      list.current?.scrollToOffset({
        offset: (height * rowsAbove) / options.length,
        animated: false,
      });
  };

  const choose = (option: Option<Value>) => {
    onClose();
    onChange(option.value);
  };
  const add = () => {
    const message = onAdd?.(name);
    if (message) setRefusal(message);
    else onClose();
  };
  const confirmQuery = () => {
    if (exact) choose(exact);
    else if (canAdd) add();
  };

  return (
    <Sheet title={label} tall={searchLabel !== undefined} onClose={onClose}>
      {searchLabel ? (
        <View style={styles.search}>
          <SearchField
            label={searchLabel}
            value={query}
            autoCapitalize={onAdd ? 'words' : 'none'}
            onChangeText={(text) => {
              setQuery(text);
              setRefusal(undefined);
            }}
            onSubmitEditing={confirmQuery}
          />
          {refusal ? <FieldError message={refusal} /> : null}
        </View>
      ) : null}
      {canAdd && <AddNamedRow name={name} onPress={add} />}
      {shown.length === 0 && name !== '' && !canAdd && (
        <AppText tone="muted" centered>
          {t('common.noMatches')}
        </AppText>
      )}
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={shown}
        ref={list}
        initialNumToRender={searchLabel ? 16 : options.length}
        onContentSizeChange={searchLabel ? undefined : showChosen}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow
            label={item.label}
            detail={item.detail}
            selected={item.value === value}
            onPress={() => choose(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.edge, paddingVertical: space.between, gap: space.tight },
});
