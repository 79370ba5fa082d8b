import type { ComponentType, Ref } from 'react';

export interface CameraAccess {
  permission: 'undetermined' | 'denied' | 'granted';
  /** False when only the system settings can change a denial. */
  canAskAgain: boolean;
}

export interface CameraPermission {
  getAccess(): Promise<CameraAccess>;
  requestAccess(): Promise<CameraAccess>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** The magnification of the preview and of the photo. The parent must clip its overflow. */
  zoomFactor: number;
  onReady: () => void;
  onError: (error: Error) => void;
}

/** The back camera's viewfinder. It fills its parent. */
export type CameraView = ComponentType<CameraViewProps>;
