import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '@/components/Button';
import Icon from '@/components/Icon';
import useAnnouncement from '@/hooks/useAnnouncement';
import type { CameraFailure } from '@/services/device/camera.types';
import { openSystemSettings } from '@/services/device/systemSettings';
import { fixedColors } from '@/theme/colors';
import { space } from '@/theme/measures';

import StageText from './StageText';

interface CameraProblemProps {
  problem: CameraFailure;
  onTryAgain: () => void;
}

export default function CameraProblem({ problem, onTryAgain }: CameraProblemProps) {
  const { t } = useTranslation();
  const title = t(`photos.camera.${problem}.title`);
  const isDenied = problem === 'denied';
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name="camera" size={56} color={fixedColors.onStage} />
      <StageText variant="title" level={2}>
        {title}
      </StageText>
      <StageText role="alert" style={styles.hint}>
        {isDenied && !openSystemSettings
          ? t('photos.camera.denied.browserHint')
          : t(`photos.camera.${problem}.hint`)}
      </StageText>
      {isDenied && openSystemSettings ? (
        <Button label={t('photos.openSettings')} onPress={openSystemSettings} />
      ) : (
        <Button label={t('common.tryAgain')} onPress={onTryAgain} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.between,
    padding: space.section,
    paddingBottom: 80,
  },
  hint: { maxWidth: 320, marginBottom: space.between, opacity: 0.8 },
});
