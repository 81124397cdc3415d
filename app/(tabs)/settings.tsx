import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import BackupNudge from '@/components/backup/BackupNudge';
import BackupSettings from '@/components/backup/BackupSettings';
import ReminderSettings from '@/components/reminders/ReminderSettings';
import SettingPicker from '@/components/settings/SettingPicker';
import SettingsRow from '@/components/settings/SettingsRow';
import SettingsSection from '@/components/settings/SettingsSection';
import TabFrame from '@/components/TabFrame';
import useCurrencyOptions from '@/hooks/useCurrencyOptions';
import { installedVersion } from '@/services/device/appVersion';
import { space } from '@/theme/measures';
import { settingsSchema } from '@/types/settings';

const LANGUAGE_CHOICES = settingsSchema.shape.language.options;
const APPEARANCES = settingsSchema.shape.appearance.unwrap().options;

export default function SettingsRoute() {
  const { t } = useTranslation();
  const currencies = useCurrencyOptions();
  return (
    <TabFrame title={t('common.tabs.settings')}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <BackupNudge />
        <View style={styles.sections}>
          <SettingsSection title={t('settings.records')} note={t('settings.notConverted')}>
            <SettingsRow
              icon="tags"
              label={t('labels.title')}
              onPress={() => router.navigate('/labels')}
            />
            <SettingPicker
              setting="currency"
              icon="money"
              label={t('settings.currency')}
              searchLabel={t('settings.searchCurrencies')}
              options={currencies}
            />
          </SettingsSection>
          <SettingsSection title={t('settings.display')}>
            <SettingPicker
              setting="language"
              icon="globe"
              label={t('settings.language')}
              options={LANGUAGE_CHOICES.map((value) => ({
                value,
                label: t(`settings.choice.${value}`),
              }))}
            />
            <SettingPicker
              setting="appearance"
              icon="adjust"
              label={t('settings.appearance')}
              options={APPEARANCES.map((value) => ({
                value,
                label: t(`settings.choice.${value}`),
              }))}
            />
          </SettingsSection>
          <ReminderSettings />
          <BackupSettings />
          <SettingsSection title={t('settings.about')} note={t('settings.privacy')}>
            <SettingsRow
              icon="info-circle"
              label={t('settings.version')}
              value={installedVersion()}
            />
          </SettingsSection>
        </View>
      </ScrollView>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.edge, gap: space.edge },
  sections: { marginHorizontal: -space.edge, gap: space.section },
});
