import { z } from 'zod';

const PASSWORD_LENGTH = 6;

export const withAsciiDigits = (text: string) =>
  text.replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));

/** What a password field keeps of the text typed or pasted into it. */
export const passwordDigits = (text: string) =>
  withAsciiDigits(text).replace(/\D/g, '').slice(0, PASSWORD_LENGTH);

export const isPassword = (text: string) =>
  text.length === PASSWORD_LENGTH && text === passwordDigits(text);

export const importFormSchema = z.object({ password: z.string().refine(isPassword) });

export const exportFormSchema = importFormSchema
  .extend({ repeated: z.string(), isUnderstood: z.boolean().refine(Boolean) })
  .refine(({ password, repeated }) => password === repeated, { path: ['repeated'] });

export type ExportFormValues = z.infer<typeof exportFormSchema>;
