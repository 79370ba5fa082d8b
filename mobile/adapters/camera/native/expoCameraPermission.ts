import { Camera, type PermissionResponse } from 'expo-camera';

import type { CameraAccess, CameraPermission } from '../camera';

function convertResponse({ status, canAskAgain }: PermissionResponse): CameraAccess {
  return { permission: status, canAskAgain };
}

export const expoCameraPermission: CameraPermission = {
  getAccess: async () => convertResponse(await Camera.getCameraPermissionsAsync()),
  requestAccess: async () => convertResponse(await Camera.requestCameraPermissionsAsync()),
};
