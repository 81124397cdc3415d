import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInputInstance, View } from 'react-native';

import FormField from '@/components/FormField';
import OptionPicker from '@/components/OptionPicker';
import TextBox from '@/components/TextBox';
import useEntryField from '@/hooks/editor/useEntryField';
import useCurrencyOptions from '@/hooks/useCurrencyOptions';
import { readAmount } from '@/rules/amounts/readAmount';
import { amountFigure, moneyText } from '@/rules/money';
import { space } from '@/theme/measures';
import type { Gift } from '@/types/gift';

import QuickAmounts from './QuickAmounts';

interface AmountFieldProps {
  inputRef: Ref<TextInputInstance>;
  pastGifts: readonly Gift[];
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
  onEnter: () => void;
}

export default function AmountField(props: AmountFieldProps) {
  const { inputRef, pastGifts, isFocused, onFocusChange, onEnter } = props;
  const { t } = useTranslation();
  const currencies = useCurrencyOptions();
  const [typed, setTyped, refusal] = useEntryField('amount');
  const [currency, setCurrency] = useEntryField('currency');

  const { amount, problem, ...reading } = readAmount(typed, currency);
  const [first, second] = ('readings' in reading ? (reading.readings ?? []) : []).map((meaning) =>
    amountFigure(meaning, currency),
  );
  // Half-typed text is often not an amount yet, so the field waits before it complains.
  const showsProblem = refusal !== undefined || !isFocused;

  return (
    <FormField
      label={t('editor.amount.label')}
      hint={amount && moneyText(amount, currency)}
      error={
        problem && showsProblem
          ? t(`editor.amount.problem.${problem}`, { currency, first, second })
          : undefined
      }
      extra={
        <QuickAmounts
          pastGifts={pastGifts}
          currency={currency}
          amount={amount}
          onChoose={setTyped}
        />
      }
    >
      <View style={styles.row}>
        <View style={styles.amount}>
          <TextBox
            ref={inputRef}
            label={t('editor.amount.label')}
            inputMode="decimal"
            // With a return key named, iOS would put a bar of its own under ours.
            enterKeyHint={Platform.OS === 'ios' ? undefined : 'done'}
            staysFocused
            invalid={problem && showsProblem}
            value={typed}
            onChangeText={setTyped}
            onFocus={() => onFocusChange(true)}
            onBlur={() => onFocusChange(false)}
            onSubmitEditing={onEnter}
          />
        </View>
        <OptionPicker
          label={t('editor.currency')}
          searchLabel={t('editor.searchCurrencies')}
          text={currency}
          options={currencies}
          value={currency}
          onChange={setCurrency}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.gap },
  amount: { flex: 1 },
});
