import { type Control, useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import FormFrame from '@/components/FormFrame';
import { isPassword } from '@/rules/backup/password';

import BackupFileName from './BackupFileName';
import SixDigitField from './SixDigitField';

interface ImportPasswordFormProps {
  control: Control<{ password: string }>;
  fileName: string;
  isChoosing: boolean;
  onChoose: () => void;
  onOpen: () => void;
  onClose: () => void;
}

export default function ImportPasswordForm({
  control,
  fileName,
  isChoosing,
  onChoose,
  onOpen,
  onClose,
}: ImportPasswordFormProps) {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormState({ control });
  const { value, onChange } = useController({ control, name: 'password' }).field;
  const problem =
    errors.password?.type === 'damaged' ? 'backup.refused.damaged' : 'backup.password.sixDigits';
  return (
    <FormFrame
      title={t('backup.import.title')}
      attempt={submitCount}
      onBack={onClose}
      footer={
        <>
          <Button
            grow
            look="outlined"
            tone="text"
            label={t('backup.import.choose')}
            busy={isChoosing}
            disabled={isChoosing}
            onPress={onChoose}
          />
          <Button grow label={t('backup.import.open')} disabled={isChoosing} onPress={onOpen} />
        </>
      }
    >
      <BackupFileName name={fileName} />
      <SixDigitField
        autoFocus
        staysFocused
        label={t('backup.password.label')}
        value={value}
        hint={t('backup.import.passwordHint')}
        error={errors.password && !isPassword(value) ? t(problem) : undefined}
        onChangeText={onChange}
        onSubmitEditing={isChoosing ? undefined : onOpen}
      />
    </FormFrame>
  );
}
