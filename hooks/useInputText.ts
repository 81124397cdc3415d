import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * The props that keep a `TextInput` showing `value`. On iOS a controlled input breaks Japanese,
 * Korean and Chinese composition, so on phones the input keeps its own text while the user types,
 * and is controlled only from when the app replaces that text until the next keystroke.
 */
export default function useInputText(value: string, onChange: (text: string) => void) {
  const [text, setText] = useState<{ given: string; typed?: string }>({
    given: value,
    typed: value,
  });
  if (Platform.OS === 'web') return { value, onChangeText: onChange };

  if (value !== (text.typed ?? text.given)) setText({ given: value });
  return {
    ...(text.typed === undefined ? { value: text.given } : { defaultValue: text.given }),
    onChangeText: (typed: string) => {
      setText({ given: text.given, typed });
      onChange(typed);
    },
  };
}
