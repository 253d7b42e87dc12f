import type { ComponentType, Ref } from 'react';
import type { Signature } from '../../domain/drafts/signatures';

export type { Signature };

/** A camera preview that fills its parent. */
export interface CameraPreviewProps {
  /** The adapter also pauses the camera while the app is in the background. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when the device has no usable camera or the camera session fails. */
  onUnavailable(): void;
}

export interface QrScannerProps extends CameraPreviewProps {
  /** Called for every frame that contains a code. */
  onCodeScanned(code: string): void;
}

export interface PhotoCameraHandle {
  /** Returns the URI of a temporary JPEG with a long side of at most `MAX_PHOTO_SIDE_PIXELS`. */
  capturePhoto(): Promise<string>;
}

export interface PhotoCameraProps extends CameraPreviewProps {
  ref: Ref<PhotoCameraHandle>;
}

export interface SignaturePadHandle {
  /** Waits for the last stroke to be read. Resolves null when the canvas is empty. */
  readSignature(): Promise<Signature | null>;
  clearSignature(): void;
}

/** A white canvas that fills its parent, which must have a fixed height. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  /** Called with true when a stroke begins and with false when it ends or is cancelled. */
  onDrawingChange(isDrawing: boolean): void;
}

export const MAX_PHOTO_SIDE_PIXELS = 1600;

/** The device capabilities that creating a report needs. */
export interface CaptureServices {
  /** Shows the system prompt if necessary. Resolves false when the user refuses. */
  requestCameraPermission(): Promise<boolean>;
  /** Reads the current permission without a prompt. */
  hasCameraPermission(): boolean;
  /** Returns the URIs of at most `maxCount` temporary JPEGs; an empty array on cancel. */
  pickPhotos(maxCount: number): Promise<string[]>;
  QrScanner: ComponentType<QrScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
}
