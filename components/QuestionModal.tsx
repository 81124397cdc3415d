import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Question } from '@/contexts/DialogContext';
import { radius, space } from '@/theme/measures';

import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Overlay from './Overlay';

interface QuestionModalProps {
  question: Question;
  onAnswer: (answer?: string) => void;
}

export default function QuestionModal({ question, onAnswer }: QuestionModalProps) {
  const { t } = useTranslation();
  const { icon, tone = 'primary', title, message, answers = [], dismissLabel } = question;
  const isNotice = answers.length === 0;
  return (
    <Overlay label={title} place="center" panelStyle={styles.dialog} onClose={() => onAnswer()}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Icon name={icon} size={48} tone={tone} />
        <AppText variant="title" level={2} centered style={styles.words}>
          {title}
        </AppText>
        {message ? (
          <AppText tone="muted" centered style={styles.words}>
            {message}
          </AppText>
        ) : null}
        {/* The harmless button comes first, and so takes the focus. */}
        <View style={[styles.buttons, answers.length > 1 ? styles.stacked : styles.sideBySide]}>
          <Button
            grow
            label={dismissLabel ?? t(isNotice ? 'common.ok' : 'common.cancel')}
            {...(!isNotice && { look: 'outlined', tone: 'text' })}
            onPress={() => onAnswer()}
          />
          {answers.map(({ id, ...button }) => (
            <Button key={id} grow {...button} onPress={() => onAnswer(id)} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    marginBottom: 2 * space.section,
    borderRadius: radius.dialog,
  },
  content: { alignItems: 'center', gap: space.between, padding: space.section },
  words: { alignSelf: 'stretch' },
  buttons: { alignSelf: 'stretch', gap: space.between, marginTop: space.gap },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap-reverse' },
  stacked: { flexDirection: 'column-reverse' },
});
