import type { ComponentType, Ref } from 'react';

export type CameraFailure = 'denied' | 'unavailable';
export type CameraAccess = 'granted' | CameraFailure;

export interface Shutter {
  /** Resolves with the URI of a temporary file. */
  takeShot(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<Shutter>;
  facing: 'back' | 'front';
  flash: 'off' | 'auto' | 'on';
  onReady: () => void;
  onFailure: (failure: CameraFailure) => void;
}

export interface DeviceCamera {
  hasFlash: boolean;
  /** Looks without asking. */
  isAllowed(): Promise<boolean>;
  /** The system asks the user only while it still may, and otherwise answers at once. */
  requestAccess(): Promise<CameraAccess>;
  /** Fills its parent. The camera runs for as long as this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
