import type { CameraAccess, CameraPermission } from '@furrow/mobile/adapters/camera/camera';

import type { PreviewHost } from '../host/previewHost';

export function createPreviewCameraPermission({
  store,
  systemPrompts,
}: PreviewHost): CameraPermission {
  async function getAccess(): Promise<CameraAccess> {
    const permission = store.getState().cameraAccess;
    return { permission, canAskAgain: permission !== 'denied' };
  }

  return {
    getAccess,

    async requestAccess() {
      if (store.getState().cameraAccess === 'undetermined') {
        await systemPrompts.showPrompt({
          title: 'Allow “Furrow” to use the camera?',
          message: 'Furrow uses it to photograph your finds.',
          options: [
            { label: 'Allow camera', changes: { cameraAccess: 'granted' } },
            { label: 'Don’t allow', changes: { cameraAccess: 'denied' } },
          ],
        });
      }
      return getAccess();
    },
  };
}
