import { Decimal } from 'decimal.js';

import { decimalsOf } from '@/types/fields';

/** `5,000` or `12.50`, never rounded. `Intl.NumberFormat` would make a double of it on Hermes. */
export function amountFigure(amount: string, currency: string): string {
  const value = new Decimal(amount);
  return value
    .toFixed(Math.max(decimalsOf(currency), value.decimalPlaces()))
    .replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** For a field, without commas: a digit more or less would turn one into a decimal point. */
export const editableFigure = (amount: string, currency: string) =>
  amountFigure(amount, currency).replace(/,|\.00$/g, '');

/** `5,000 JPY` or `12.50 USD`, alike in every language. */
export const moneyText = (amount: string, currency: string) =>
  `${amountFigure(amount, currency)} ${currency}`;
