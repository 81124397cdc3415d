import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import useGoBack from '@/hooks/useGoBack';

interface EditorButtonsProps {
  /** Leaving a batch cancels none of it, so the button says Close. */
  isInBatch: boolean;
  busy: boolean;
  onSave: () => void;
  onAddAnother?: () => void;
}

export default function EditorButtons({
  isInBatch,
  busy,
  onSave,
  onAddAnother,
}: EditorButtonsProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <>
      <Button
        grow
        look="outlined"
        tone="text"
        label={t(isInBatch ? 'common.close' : 'common.cancel')}
        onPress={goBack}
      />
      {onAddAnother && (
        <View style={styles.yielding}>
          <Button grow look="outlined" label={t('editor.addAnother')} onPress={onAddAnother} />
        </View>
      )}
      <Button grow busy={busy} label={t('common.save')} onPress={onSave} />
    </>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone this label takes two lines, which leaves more room than two rows would.
  yielding: { flexGrow: 12, flexBasis: 104 },
});
