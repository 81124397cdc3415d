import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '@/components/Button';
import Sheet from '@/components/Sheet';
import TextField from '@/components/TextField';
import useTextProblem from '@/hooks/useTextProblem';
import { space } from '@/theme/measures';
import { TEXT_LIMITS } from '@/types/fields';
import { type LabelKind, labelSchema } from '@/types/label';
import isOutOfSpace from '@/utils/isOutOfSpace';

interface LabelNameSheetProps {
  kind: LabelKind;
  /** Left out for a new label. */
  currentName?: string;
  isTaken?: (name: string) => boolean;
  /** The sheet closes once this is done, and stays filled if it fails. */
  onSubmit: (name: string) => void | Promise<void>;
  onClose: () => void;
}

export default function LabelNameSheet({
  kind,
  currentName,
  isTaken,
  onSubmit,
  onClose,
}: LabelNameSheetProps) {
  const { t } = useTranslation();
  const describe = useTextProblem();
  const [text, setText] = useState(currentName ?? '');
  const [problem, setProblem] = useState<string>();

  const submit = () => {
    const { data: name, error } = labelSchema.shape.name.safeParse(text);
    if (error) return setProblem(describe(error.issues[0]?.message, TEXT_LIMITS.label));
    if (isTaken?.(name)) return setProblem(t('labels.taken'));
    // Said at the field, as iOS cannot present the app's dialog over an open sheet.
    Promise.resolve(onSubmit(name)).then(onClose, (failure: unknown) =>
      setProblem(t(isOutOfSpace(failure) ? 'common.notSaved.noSpace' : 'common.notSaved.failed')),
    );
  };

  return (
    <Sheet title={t(currentName ? 'labels.renameTitle' : `labels.add.${kind}`)} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField
          autoFocus
          staysFocused
          label={t('labels.name')}
          placeholder={t(`labels.example.${kind}`)}
          value={text}
          error={problem}
          enterKeyHint="done"
          onChangeText={(typed) => {
            setText(typed);
            setProblem(undefined);
          }}
          onSubmitEditing={submit}
        />
        <Button label={t(currentName ? 'common.save' : 'labels.confirmAdd')} onPress={submit} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.edge, gap: space.edge },
});
