import { getDistanceM, type Position } from '@furrow/core';

import type { CancelTimeout, Clock } from '../../adapters/clock/clock';
import type { CameraTarget } from '../../adapters/map/mapView';

export const RECENTER_ZOOM = 18;
const RESUME_TIMEOUT_MS = 10_000;
/** A shorter move is mostly GPS jitter, and each move renders the map for `CAMERA_ANIMATION_MS`. */
const MIN_MOVE_DISTANCE_M = 2;

interface FollowDependencies {
  clock: Clock;
  moveCamera: (target: CameraTarget) => void;
  onFollowingChange: (isFollowing: boolean) => void;
}

export interface FollowController {
  setPosition(position: Position): void;
  setTouching(isTouching: boolean): void;
  /** Call it for every camera change that a gesture causes, deceleration included. */
  handleGesture(): void;
  /** Centers on `fallbackPosition` while there has been no `setPosition` call. */
  recenterCamera(fallbackPosition?: Position): void;
  dispose(): void;
}

/** Keeps the camera on the user, except from a gesture until 10 s after the last touch. */
export function createFollowController({
  clock,
  moveCamera,
  onFollowingChange,
}: FollowDependencies): FollowController {
  let position: Position | null = null;
  let cameraCenter: Position | null = null;
  let isFollowing = true;
  let isTouching = false;
  let cancelResume: CancelTimeout | undefined;
  // `moveCamera` cancels a running zoom, so each call repeats `targetZoom` until the next touch.
  let targetZoom: number | undefined;

  function centerOnPosition(): void {
    if (!position || !isFollowing || isTouching) return;
    cameraCenter = position;
    moveCamera({ center: position, zoom: targetZoom });
  }

  function setFollowing(value: boolean): void {
    if (isFollowing === value) return;
    isFollowing = value;
    onFollowingChange(value);
  }

  function resumeFollowing(): void {
    cancelResume?.();
    setFollowing(true);
    centerOnPosition();
  }

  function restartResumeTimeout(): void {
    cancelResume?.();
    if (!isFollowing && !isTouching)
      cancelResume = clock.startTimeout(resumeFollowing, RESUME_TIMEOUT_MS);
  }

  return {
    setPosition(value) {
      position = value;
      const hasMoved = !cameraCenter || getDistanceM(cameraCenter, value) >= MIN_MOVE_DISTANCE_M;
      if (hasMoved) centerOnPosition();
    },
    setTouching(value) {
      isTouching = value;
      targetZoom = undefined;
      restartResumeTimeout();
    },
    handleGesture() {
      targetZoom = undefined;
      setFollowing(false);
      restartResumeTimeout();
    },
    recenterCamera(fallbackPosition) {
      isTouching = false;
      targetZoom = RECENTER_ZOOM;
      resumeFollowing();
      if (!position && fallbackPosition) moveCamera({ center: fallbackPosition, zoom: targetZoom });
    },
    dispose() {
      cancelResume?.();
    },
  };
}
