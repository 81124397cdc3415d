import TextField, { type TextFieldProps } from '@/components/TextField';
import { passwordDigits } from '@/rules/backup/password';

export default function SixDigitField({ onChangeText, ...field }: TextFieldProps) {
  return (
    <TextField
      secureTextEntry
      icon="lock"
      inputMode="numeric"
      autoCorrect={false}
      onChangeText={(text) => onChangeText(passwordDigits(text))}
      {...field}
    />
  );
}
