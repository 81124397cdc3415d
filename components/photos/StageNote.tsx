import { StyleSheet, View } from 'react-native';

import useAnnouncement from '@/hooks/useAnnouncement';
import { fixedColors } from '@/theme/colors';
import { radius, space } from '@/theme/measures';

import StageText from './StageText';

interface StageNoteProps {
  role: 'status' | 'alert';
  message: string;
}

/** Words that can be read over any photo, and that a screen reader says as they change. */
export default function StageNote({ role, message }: StageNoteProps) {
  useAnnouncement(message);
  return (
    <View style={styles.note}>
      <StageText role={role} variant="label">
        {message}
      </StageText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexShrink: 1,
    alignSelf: 'center',
    marginHorizontal: space.gap,
    paddingHorizontal: space.between,
    paddingVertical: 6,
    borderRadius: radius.dialog,
    backgroundColor: fixedColors.stage,
  },
});
