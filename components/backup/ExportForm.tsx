import { useRef } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, type TextInputInstance } from 'react-native';

import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import FormField from '@/components/FormField';
import FormFrame from '@/components/FormFrame';
import ToggleRow from '@/components/ToggleRow';
import { type ExportFormValues, isPassword } from '@/rules/backup/password';

import SixDigitField from './SixDigitField';

interface ExportFormProps {
  control: Control<ExportFormValues>;
  onExport: () => void;
  onClose: () => void;
}

export default function ExportForm({ control, onExport, onClose }: ExportFormProps) {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormState({ control });
  const { value: password, onChange: setPassword } = useController({
    control,
    name: 'password',
  }).field;
  const { value: repeated, onChange: setRepeated } = useController({
    control,
    name: 'repeated',
  }).field;
  const { value: isUnderstood, onChange: setUnderstood } = useController({
    control,
    name: 'isUnderstood',
  }).field;
  const repeatField = useRef<TextInputInstance>(null);

  const onRepeat = (digits: string) => {
    setRepeated(digits);
    // A phone's number pad covers the warning, and on iOS has no key that closes it.
    if (Platform.OS !== 'web' && isPassword(digits) && digits === password) Keyboard.dismiss();
  };
  const isMismatched = repeated !== password && (submitCount > 0 || isPassword(repeated));

  return (
    <FormFrame
      title={t('backup.export.title')}
      attempt={submitCount}
      onBack={onClose}
      footer={
        <>
          <Button grow look="outlined" tone="text" label={t('common.cancel')} onPress={onClose} />
          <Button grow label={t('backup.export.start')} onPress={onExport} />
        </>
      }
    >
      <AppText>{t('backup.export.intro')}</AppText>
      <SixDigitField
        staysFocused
        label={t('backup.password.label')}
        value={password}
        error={errors.password && t('backup.password.sixDigits')}
        onChangeText={setPassword}
        onSubmitEditing={() => repeatField.current?.focus()}
      />
      <SixDigitField
        ref={repeatField}
        staysFocused
        label={t('backup.password.repeat')}
        value={repeated}
        error={isMismatched ? t('backup.password.mismatch') : undefined}
        onChangeText={onRepeat}
        onSubmitEditing={onExport}
      />
      <Banner icon="exclamation-triangle" tone="warning" message={t('backup.export.warning')} />
      <FormField error={errors.isUnderstood && t('backup.export.notUnderstood')}>
        <ToggleRow
          label={t('backup.export.understand')}
          value={isUnderstood}
          onChange={setUnderstood}
        />
      </FormField>
    </FormFrame>
  );
}
