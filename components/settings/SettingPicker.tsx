import { useState } from 'react';

import OptionSheet, { type Option } from '@/components/OptionSheet';
import useAttempt from '@/hooks/useAttempt';
import useSettings from '@/hooks/useSettings';
import { changeSettings } from '@/stores/journalStore';
import type { IconName } from '@/theme/icons';
import type { Settings } from '@/types/settings';

import SettingsRow from './SettingsRow';

interface SettingPickerProps<Name extends keyof Settings> {
  setting: Name;
  icon: IconName;
  label: string;
  options: readonly Option<Settings[Name]>[];
  searchLabel?: string;
}

/** A row that shows one setting, and opens its options. */
export default function SettingPicker<Name extends keyof Settings>({
  setting,
  icon,
  ...sheet
}: SettingPickerProps<Name>) {
  const attempt = useAttempt();
  const value = useSettings()[setting];
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={sheet.label}
        value={sheet.options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          {...sheet}
          value={value}
          onChange={(chosen) => attempt(changeSettings({ [setting]: chosen }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
