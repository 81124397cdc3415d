import { useTranslation } from 'react-i18next';

import useCameraAccess from '@/hooks/useCameraAccess';

import CameraProblem from './CameraProblem';
import StageBar from './StageBar';
import StageButton from './StageButton';
import StageModal from './StageModal';
import Viewfinder, { type ViewfinderProps } from './Viewfinder';

export default function CameraModal(viewfinder: Omit<ViewfinderProps, 'onFailure'>) {
  const { t } = useTranslation();
  const { access, askAgain, reportFailure } = useCameraAccess();
  const { onClose } = viewfinder;
  return (
    <StageModal label={t('photos.camera.title')} onClose={onClose}>
      {access === 'granted' ? (
        <Viewfinder {...viewfinder} onFailure={reportFailure} />
      ) : (
        <>
          <StageBar
            start={<StageButton icon="times" label={t('common.close')} onPress={onClose} />}
          />
          {access && <CameraProblem problem={access} onTryAgain={askAgain} />}
        </>
      )}
    </StageModal>
  );
}
