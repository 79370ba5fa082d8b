import type { CameraAccess, CameraPermission } from '@furrow/mobile/adapters/camera/camera';

export class FakeCameraPermission implements CameraPermission {
  access: CameraAccess = { permission: 'granted', canAskAgain: true };

  async getAccess(): Promise<CameraAccess> {
    return this.access;
  }

  async requestAccess(): Promise<CameraAccess> {
    if (this.access.permission === 'undetermined') {
      this.access = { permission: 'granted', canAskAgain: true };
    }
    return this.access;
  }
}
