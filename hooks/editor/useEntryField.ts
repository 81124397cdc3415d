import { useController } from 'react-hook-form';

import type { GiftEntry } from '@/types/giftEntry';

/** One field of the gift editor's form: its value, a way to set it, and its problem, if any. */
export default function useEntryField<Name extends keyof GiftEntry>(name: Name) {
  const { field, fieldState } = useController<GiftEntry>({ name });
  const set: (value: GiftEntry[Name]) => void = field.onChange;
  return [field.value as GiftEntry[Name], set, fieldState.error?.message] as const;
}
