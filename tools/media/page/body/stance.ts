// Shifts a standing person's weight onto one leg, because the idle clips are rigidly symmetrical.
import { mirrorPose } from '../../presets/poses';
import type { Pose } from '../../presets/poses/types';

/** Small enough not to read as a lean or a shrug, which are social cues. */
const STANCE: Pose = {
  boneDegrees: {
    Root: [0, 0, 3],
    L_Thigh: [0, 0, -4],
    R_Thigh: [-4, 0, -5],
    Spine: [0, 0, -2],
    Spine1: [0, 0, -2.5],
    Neck: [0, 0, 1.5],
    L_UpperArm: [3, 0, 0],
    L_Forearm: [-6, 0, 0],
    R_UpperArm: [2, 0, 3],
    R_Forearm: [-12, 0, 0],
  },
};

/** The side depends only on `personId`, so that two pictures of a person differ only in their cue. */
export function getStance(personId: string): Pose {
  const hasOddNumber = /[13579]$/.test(personId);
  return hasOddNumber ? STANCE : mirrorPose(STANCE);
}
