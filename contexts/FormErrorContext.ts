import { createContext } from 'react';
import type { HostInstance } from 'react-native';

interface FormErrorScroll {
  /** Goes up with each attempt to save. */
  attempt: number;
  /** Fields with an error call this in order, and the form scrolls to the first. */
  reveal: (field: HostInstance) => void;
}

export const FormErrorContext = createContext<FormErrorScroll | undefined>(undefined);
