import { useCallback, useEffect, useState } from 'react';

import type { CameraAccess } from '../../adapters/camera/camera';
import { useAdapters, useServices } from '../useServices';

/** `blocked`: denied, and only the system settings can change that. */
type CameraStatus = 'checking' | 'granted' | 'denied' | 'blocked' | 'failed';

interface CameraStatusControl {
  status: CameraStatus;
  /** Also clears a failure, which mounts the viewfinder again. */
  requestAccess: () => void;
  openSettings: () => void;
  reportFailure: (error: unknown) => void;
}

function getAccessStatus({ permission, canAskAgain }: CameraAccess): CameraStatus {
  if (permission === 'granted') return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Requests access on mount, and reads it again when the user returns from the system settings. */
export function useCameraStatus(): CameraStatusControl {
  const { cameraPermission, device } = useAdapters();
  const { errorLog } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');

  const reportFailure = useCallback(
    (error: unknown) => {
      errorLog.logError('startCamera', error);
      setStatus('failed');
    },
    [errorLog],
  );
  const requestAccess = useCallback(() => {
    cameraPermission.requestAccess().then(getAccessStatus).then(setStatus, reportFailure);
  }, [cameraPermission, reportFailure]);

  useEffect(() => {
    requestAccess();
    return device.onForegroundChange((isInForeground) => {
      if (!isInForeground) return;
      cameraPermission.getAccess().then(getAccessStatus).then(setStatus, reportFailure);
    });
  }, [cameraPermission, device, reportFailure, requestAccess]);

  return {
    status,
    requestAccess,
    reportFailure,
    openSettings() {
      device.openSettings().catch((error: unknown) => errorLog.logError('openSettings', error));
    },
  };
}
