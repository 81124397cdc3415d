import { useTranslation } from 'react-i18next';

import LimitedTextField from '@/components/LimitedTextField';
import useEntryField from '@/hooks/editor/useEntryField';
import { TEXT_LIMITS } from '@/types/fields';

import QuickChoices from './QuickChoices';

interface TitleFieldProps {
  recent: readonly string[];
  onEnter: () => void;
}

export default function TitleField({ recent, onEnter }: TitleFieldProps) {
  const { t } = useTranslation();
  const [title, setTitle] = useEntryField('title');
  return (
    <LimitedTextField
      name="title"
      label={t('editor.title')}
      limit={TEXT_LIMITS.title}
      placeholder={t('editor.titlePlaceholder')}
      enterKeyHint="next"
      staysFocused
      onSubmitEditing={onEnter}
      extra={
        title === '' && (
          <QuickChoices
            label={t('editor.recentTitles')}
            choices={recent}
            nameOf={String}
            onChoose={setTitle}
          />
        )
      }
    />
  );
}
