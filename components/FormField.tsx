import { type ReactNode, use, useEffect, useRef } from 'react';
import { type HostInstance, StyleSheet, View } from 'react-native';

import { FormErrorContext } from '@/contexts/FormErrorContext';
import { space } from '@/theme/measures';

import AppText from './AppText';
import FieldError from './FieldError';

interface FormFieldProps {
  label?: string;
  /** Shown across from the label, such as a count. */
  aside?: string;
  hint?: string;
  error?: string;
  /** Below the hint or the error, such as a row of quick choices. */
  extra?: ReactNode;
  children: ReactNode;
}

export default function FormField({ label, aside, hint, error, extra, children }: FormFieldProps) {
  const form = use(FormErrorContext);
  const field = useRef<HostInstance>(null);
  useEffect(() => {
    if (error && field.current) form?.reveal(field.current);
  }, [error, form]);

  return (
    <View ref={field} collapsable={false} style={styles.field}>
      {label ? (
        <View style={styles.heading}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {aside ? (
            <AppText variant="secondary" tone="muted">
              {aside}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="secondary" tone="muted">
          {hint}
        </AppText>
      ) : null}
      {extra}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  heading: { flexDirection: 'row', gap: space.gap, marginBottom: 2 },
  label: { flex: 1 },
});
