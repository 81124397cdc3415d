import type { ReactNode } from 'react';

import FormField from './FormField';
import TextBox, { type TextBoxProps } from './TextBox';

export interface TextFieldProps extends TextBoxProps {
  hint?: string;
  error?: string;
  extra?: ReactNode;
}

export default function TextField({ hint, error, extra, ...box }: TextFieldProps) {
  return (
    <FormField label={box.label} hint={hint} error={error} extra={extra}>
      <TextBox invalid={Boolean(error)} {...box} />
    </FormField>
  );
}
