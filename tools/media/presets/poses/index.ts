import type { Vector3Tuple } from 'three';

import { CONTACT_POSES } from './contactPoses';
import { GESTURES } from './gestures';
import { HOLDING_POSES } from './holdingPoses';
import { POSTURES } from './postures';
import type { Pose } from './types';
import { getEntry } from '../../../common/lookup';

const MIRRORED_GAZES = {
  leftWrist: 'rightWrist',
  rightWrist: 'leftWrist',
  leftHand: 'rightHand',
  rightHand: 'leftHand',
} as const;

export function mirrorPose({ boneDegrees = {}, arms, gaze }: Pose): Pose {
  const boneEntries = Object.entries(boneDegrees).map(
    ([boneName, [pitch, yaw, roll]]): [string, Vector3Tuple] => [
      boneName.replace(/^[LR]_/, (prefix) => (prefix === 'L_' ? 'R_' : 'L_')),
      [pitch, -yaw, -roll],
    ],
  );
  return {
    boneDegrees: Object.fromEntries(boneEntries),
    arms: { L: arms?.R, R: arms?.L },
    gaze: gaze && MIRRORED_GAZES[gaze],
  };
}

/** Every pose also exists as `<name>Mirrored`, with left and right exchanged. */
export const POSES: Record<string, Pose> = Object.fromEntries(
  Object.entries({ ...POSTURES, ...GESTURES, ...CONTACT_POSES, ...HOLDING_POSES }).flatMap(
    ([name, pose]): [string, Pose][] => [
      [name, pose],
      [`${name}Mirrored`, mirrorPose(pose)],
    ],
  ),
);

export function getPose(name: string): Pose {
  return getEntry(POSES, name);
}
