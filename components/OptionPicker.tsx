import { useState } from 'react';

import OptionSheet, { type OptionSheetProps } from './OptionSheet';
import PickerButton from './PickerButton';

interface OptionPickerProps<Value> extends Omit<OptionSheetProps<Value>, 'onClose'> {
  /** In place of the chosen option's label. */
  text?: string;
  isPlaceholder?: boolean;
  invalid?: boolean;
}

export default function OptionPicker<Value>({
  text,
  isPlaceholder,
  invalid,
  ...sheet
}: OptionPickerProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={sheet.label}
        text={
          text ?? sheet.options.find(({ value }) => value === sheet.value)?.label ?? sheet.label
        }
        isPlaceholder={isPlaceholder}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OptionSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
