import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import quickAmounts from '@/rules/entry/quickAmounts';
import { amountFigure, editableFigure } from '@/rules/money';
import type { Gift } from '@/types/gift';

interface QuickAmountsProps {
  pastGifts: readonly Gift[];
  currency: string;
  amount: string | undefined;
  onChoose: (figure: string) => void;
}

export default function QuickAmounts({ pastGifts, currency, amount, onChoose }: QuickAmountsProps) {
  const { t } = useTranslation();
  const amounts = quickAmounts(pastGifts, currency);
  if (amounts.length === 0) return null;
  return (
    <ChipRow scrolls role="radiogroup" label={t('editor.amount.quick')}>
      {amounts.map((quick) => (
        <Chip
          key={quick}
          role="radio"
          label={amountFigure(quick, currency).replace(/\.00$/, '')}
          selected={quick === amount}
          onPress={() => onChoose(editableFigure(quick, currency))}
        />
      ))}
    </ChipRow>
  );
}
