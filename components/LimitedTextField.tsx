import { useController } from 'react-hook-form';

import useTextProblem from '@/hooks/useTextProblem';

import TextField, { type TextFieldProps } from './TextField';

interface LimitedTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  /** A field of the surrounding `FormProvider` that `limitedText` or `requiredText` checks. */
  name: string;
  limit: number;
}

export default function LimitedTextField({ name, limit, ...text }: LimitedTextFieldProps) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const describe = useTextProblem();
  return (
    <TextField
      {...text}
      value={field.value}
      onChangeText={field.onChange}
      error={describe(fieldState.error?.message, limit)}
    />
  );
}
