import Decimal from 'decimal.js';

import { decimalsOf } from '@/types/fields';

/** `5,000` or `12.50`. `Intl.NumberFormat` would pass it through a double on Hermes. */
export const amountFigure = (amount: string, currency: string) =>
  new Decimal(amount).toFixed(decimalsOf(currency)).replace(/\B(?=(\d{3})+(?!\d))/g, ',');

/** `5,000 JPY` or `12.50 USD`, alike in every language. */
export const moneyText = (amount: string, currency: string) =>
  `${amountFigure(amount, currency)} ${currency}`;
