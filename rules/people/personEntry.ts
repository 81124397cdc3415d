import { z } from 'zod';

import { labelsOfPerson } from '@/rules/labelChoices';
import type { Journal } from '@/types/journal';
import type { LabelChoice } from '@/types/label';
import {
  type Birthday,
  birthdaySchema,
  isRealBirthday,
  type Person,
  personSchema,
} from '@/types/person';
import { type Day, dayOf } from '@/utils/days';

export type BirthdayPart = Exclude<keyof Birthday, 'birthdayPrecision'>;
export type BirthdayProblem = BirthdayPart | 'noSuchDay' | 'inFuture';

export const BIRTHDAY_PARTS: Record<Birthday['birthdayPrecision'], readonly BirthdayPart[]> = {
  none: [],
  full: ['birthYear', 'birthMonth', 'birthDay'],
  monthDay: ['birthMonth', 'birthDay'],
  month: ['birthMonth'],
};

/** Without the parts that its precision has no use for. */
export function trimmedBirthday(birthday: Birthday): Birthday {
  const trimmed: Birthday = { birthdayPrecision: birthday.birthdayPrecision };
  for (const part of BIRTHDAY_PARTS[birthday.birthdayPrecision]) trimmed[part] = birthday[part];
  return trimmed;
}

/** The first part still to be picked, or else what is wrong with the date. */
function birthdayProblem(birthday: Birthday, today: Day): BirthdayProblem | undefined {
  const missing = BIRTHDAY_PARTS[birthday.birthdayPrecision].find((part) => !birthday[part]);
  if (missing) return missing;
  if (!isRealBirthday(birthday)) return 'noSuchDay';
  const { birthYear, birthMonth, birthDay } = trimmedBirthday(birthday);
  const isAhead =
    birthYear && birthMonth && birthDay && dayOf(birthYear, birthMonth, birthDay) > today;
  return isAhead ? 'inFuture' : undefined;
}

const { shape } = personSchema;

/** The person editor's fields. A birthday fails with a `BirthdayProblem` as its message. */
export const personEntrySchemaOn = (today: Day) =>
  z.object({
    name: shape.name,
    reading: shape.reading.unwrap(),
    birthday: birthdaySchema.superRefine((birthday, context) => {
      const problem = birthdayProblem(birthday, today);
      if (problem) context.addIssue(problem);
    }),
    birthdayReminder: shape.birthdayReminder,
    labels: z.array(z.custom<LabelChoice>()),
    notes: shape.notes,
  });

export type PersonEntry = z.infer<ReturnType<typeof personEntrySchemaOn>>;

export const personEntryOf = (labels: Journal['labels'], person?: Person): PersonEntry => ({
  name: person?.name ?? '',
  reading: person?.reading ?? '',
  birthday: person ? trimmedBirthday(person) : { birthdayPrecision: 'none' },
  birthdayReminder: person?.birthdayReminder ?? false,
  labels: person ? labelsOfPerson(labels, person) : [],
  notes: person?.notes ?? '',
});
