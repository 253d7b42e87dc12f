import type { RefObject } from 'react';
import type { SignatureViewRef } from 'react-native-signature-canvas';
import type { Signature } from '../../services/captureServices';
import { awaitNativeResult } from '../awaitNativeResult';

const READ_TIMEOUT_MS = 5_000;

/** One stroke as the canvas stores it. Its other fields are only passed back to `fromData`. */
interface PointGroup {
  points: Signature['strokes'][number];
}

/**
 * Turns the canvas's commands and callbacks into promises. The web view answers in the order of
 * the commands, so each image belongs to the oldest pending read and to the latest point groups.
 */
export function createSignatureBridge(canvasRef: RefObject<SignatureViewRef | null>) {
  const pendingReads: ((signature: Signature | null) => void)[] = [];
  let pointGroups: PointGroup[] = [];

  function requestSignature(): void {
    canvasRef.current?.getData();
    canvasRef.current?.readSignature();
  }

  return {
    readSignature(): Promise<Signature | null> {
      const signature = new Promise<Signature | null>(resolve => pendingReads.push(resolve));
      requestSignature();
      return awaitNativeResult(
        signature,
        READ_TIMEOUT_MS,
        'The signature couldn’t be read. Please try again.',
      ).catch(error => {
        // Reads time out in order. Left in the queue, this one would take the next read's answer.
        pendingReads.shift();
        throw error;
      });
    },

    clearSignature(): void {
      pointGroups = [];
      canvasRef.current?.clearSignature();
      // This answer supersedes any point groups that are still on their way.
      canvasRef.current?.getData();
    },

    handlePointGroups(json: string): void {
      pointGroups = JSON.parse(json);
    },

    handleImage(dataUri: string): void {
      pendingReads.shift()?.({
        strokes: pointGroups.map(({ points }) => points.map(({ x, y }) => ({ x, y }))),
        pngBase64: dataUri.slice(dataUri.indexOf(',') + 1),
      });
    },

    handleEmptyCanvas(): void {
      pendingReads.shift()?.(null);
    },

    /** A web view that the system has restarted is blank and has lost its commands. */
    handleLoadEnd(): void {
      if (pointGroups.length > 0) {
        canvasRef.current?.fromData(pointGroups);
      }
      [...pendingReads].forEach(requestSignature);
    },
  };
}
