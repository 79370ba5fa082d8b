import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraStatus } from '../../hooks/media/useCameraStatus';
import { FullScreenModal } from '../layout/FullScreenModal';
import { MessageScreen } from '../layout/MessageScreen';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

export function CameraModal({
  isVisible,
  ...props
}: ViewfinderProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FullScreenModal
      isVisible={isVisible}
      title={t('finds.form.camera.title')}
      onClose={props.onClose}
    >
      <CameraContent {...props} />
    </FullScreenModal>
  );
}

function CameraContent(props: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { status, requestAccess, openSettings, reportFailure } = useCameraStatus();
  const header = <ScreenHeader leading="close" onLeadingPress={props.onClose} />;

  if (status === 'granted') return <Viewfinder {...props} onError={reportFailure} />;
  if (status === 'checking') return <Screen header={header} />;
  if (status === 'failed') {
    return (
      <MessageScreen
        header={header}
        illustration="error"
        title={t('finds.form.camera.failedTitle')}
        message={t('finds.form.camera.failedMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={requestAccess} />
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      header={header}
      illustration="noFinds"
      title={t('finds.form.camera.deniedTitle')}
      message={t('finds.form.camera.deniedMessage')}
    >
      {status === 'denied' ? (
        <Button label={t('finds.form.camera.allow')} onPress={requestAccess} />
      ) : (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      )}
    </MessageScreen>
  );
}
