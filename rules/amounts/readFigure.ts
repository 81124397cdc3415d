/**
 * How to settle what can be taken two ways. A text is read once with each, and is ambiguous when
 * the two results differ.
 */
export interface Interpretation {
  /** Whether 1.500 is fifteen hundred, or one and a half. */
  doubtfulSeparatorGroups: boolean;
  /** Whether 1万2 is short for 1万2千, or is 10,002. */
  lastUnitIsImplied: boolean;
  /** How many decimals the currency has. */
  decimals: number;
}

const ONE_SEPARATOR = /^(\d*)([.,])(\d+)$/;
const GROUPED = /^(\d+([.,' ])\d+(?:\2\d+)*)(?:(?!\2)[.,](\d*))?$/;

/** By threes, by the Indian twos, or by the East Asian fours. */
const WELL_GROUPED = /^[1-9](\d{0,2}(,\d{3})+|\d?(,\d\d)+,\d{3}|\d{0,3}(,\d{4})+)$/;

function loneSeparatorGroups(whole: string, separator: string, rest: string, how: Interpretation) {
  const couldGroup = /^[1-9]/.test(whole);
  if (separator === '.') return couldGroup && rest.length === 3 && how.doubtfulSeparatorGroups;
  if (rest.length === 3) return couldGroup || how.doubtfulSeparatorGroups;
  // Read as decimals, 3,0000 or a mistyped 30,00 yen would quietly lose its zeros.
  const endsInSpareZeros = /^0+$/.test(rest.slice(how.decimals));
  const looksGrouped = couldGroup && (whole.length <= 3 || rest.length > 3);
  return endsInSpareZeros && looksGrouped && how.doubtfulSeparatorGroups;
}

/** Digits with their grouping and decimal separators, as a plain decimal string. */
export default function readFigure(text: string, how: Interpretation): string | undefined {
  if (/^\d+$/.test(text)) return text;

  const [, whole = '', separator, rest = ''] = ONE_SEPARATOR.exec(text) ?? [];
  if (separator) {
    return loneSeparatorGroups(whole, separator, rest, how) ? whole + rest : `0${whole}.${rest}`;
  }

  const [, groups, , fraction] = GROUPED.exec(text) ?? [];
  if (groups && WELL_GROUPED.test(groups.replace(/\D/g, ','))) {
    const byFours = /\D\d{4}$/.test(groups);
    if (!byFours || groups.includes(',')) return `${groups.replace(/\D/g, '')}.${fraction || 0}`;
  }

  // A separator at the end is one whose digits are still to be typed.
  return /\d[.,']$/.test(text) ? readFigure(text.slice(0, -1), how) : undefined;
}
