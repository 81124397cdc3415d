import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ScreenFrame from '@/components/ScreenFrame';
import useAnnouncement from '@/hooks/useAnnouncement';
import type { IconName } from '@/theme/icons';

import BackupProgressBar from './BackupProgressBar';

interface BackupProgressScreenProps {
  title: string;
  icon: IconName;
  activity: string;
  percent: number;
  onCancel: () => void;
}

export default function BackupProgressScreen({
  title,
  icon,
  activity,
  percent,
  onCancel,
}: BackupProgressScreenProps) {
  const { t } = useTranslation();
  useAnnouncement(activity);
  return (
    <ScreenFrame
      title={title}
      footer={
        <Button grow look="outlined" tone="text" label={t('common.cancel')} onPress={onCancel} />
      }
    >
      <EmptyState icon={icon} title={activity} hint={t('backup.progress.stay')}>
        <BackupProgressBar label={activity} percent={percent} />
      </EmptyState>
    </ScreenFrame>
  );
}
