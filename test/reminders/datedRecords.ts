import { aGift, aPerson } from '@/test/support/records';

export const aPlan = (date, fields = {}) => aGift({ status: 'planned', date, ...fields });

export const aThankYou = (thankYouDue, fields = {}) =>
  aGift({ direction: 'received', thankYouState: 'pending', thankYouDue, ...fields });

/** Takes `1990-03-14`, `03-14` or `03`, and has its reminder on. */
export function aBirthday(text, fields = {}) {
  const parts = text.split('-').map(Number);
  const [birthYear, birthMonth, birthDay] = parts.length === 3 ? parts : [undefined, ...parts];
  return aPerson({
    birthdayPrecision: ['month', 'monthDay', 'full'][parts.length - 1],
    birthYear,
    birthMonth,
    birthDay,
    birthdayReminder: true,
    ...fields,
  });
}
