import { useTranslation } from 'react-i18next';

import useCameraAccess from '@/hooks/useCameraAccess';
import useShutter from '@/hooks/useShutter';

import CameraProblem from './CameraProblem';
import StageBar from './StageBar';
import StageButton from './StageButton';
import StageModal from './StageModal';
import Viewfinder, { type ViewfinderProps } from './Viewfinder';

type CameraModalProps = Omit<ViewfinderProps, 'shutter' | 'onFailure'>;

export default function CameraModal({ onClose, ...gift }: CameraModalProps) {
  const { t } = useTranslation();
  const { access, askAgain, reportFailure } = useCameraAccess();
  const shutter = useShutter((uri) => gift.intake.add([{ uri }]));
  // Closing a running camera would abandon a shot that it is still taking.
  const close = access === 'granted' ? () => void shutter.whenStill().then(onClose) : onClose;
  return (
    <StageModal label={t('photos.camera.title')} onClose={close}>
      {access === 'granted' ? (
        <Viewfinder {...gift} shutter={shutter} onFailure={reportFailure} onClose={close} />
      ) : (
        <>
          <StageBar
            start={<StageButton icon="times" label={t('common.close')} onPress={close} />}
          />
          {access && <CameraProblem problem={access} onTryAgain={askAgain} />}
        </>
      )}
    </StageModal>
  );
}
