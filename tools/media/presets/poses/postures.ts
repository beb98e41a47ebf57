// Poses of the torso alone. Each can be combined with a pose of the arms.
import type { Pose } from './types';

export const POSTURES: Record<string, Pose> = {
  relaxed: {},
  leaningIn: {
    boneDegrees: {
      Spine: [12, 0, 0],
      Spine1: [8, 0, 0],
      Neck: [2, 0, 0],
      Head: [-19, 0, 0],
      L_UpperArm: [-14, 0, 0],
      R_UpperArm: [-14, 0, 0],
    },
  },
  leaningBack: {
    boneDegrees: {
      Spine: [-7, 0, 0],
      Spine1: [-5, 0, 0],
      Head: [11, 0, 0],
      L_UpperArm: [8, 0, 0],
      R_UpperArm: [8, 0, 0],
    },
  },
  leaningSideways: {
    boneDegrees: { Spine: [2, 0, 5], Spine1: [2, 0, 5], Head: [-3, 0, -3], R_UpperArm: [0, 0, -7] },
  },
  steppingBack: {
    boneDegrees: {
      Root: [0, -12, 0],
      L_Thigh: [-16, 0, 0],
      R_Thigh: [12, 0, 0],
      Spine: [-6, 0, 0],
      Spine1: [-4, 3, 0],
      Neck: [-4, 0, 0],
      Head: [15, 8, 0],
      L_Forearm: [-14, 0, 0],
      R_UpperArm: [10, 0, 0],
      R_Forearm: [-20, 0, 0],
    },
  },
  turnedAway: {
    boneDegrees: {
      Root: [0, -62, 0],
      Spine1: [0, 7, 0],
      Spine2: [0, 7, 0],
      Neck: [0, 12, 0],
      Head: [0, 16, 0],
    },
  },
  slumped: {
    boneDegrees: {
      Spine1: [7, 0, 0],
      Spine2: [13, 0, 0],
      Neck: [14, 0, 0],
      Head: [-18, 0, 0],
      L_Clavicle: [0, -16, -8],
      R_Clavicle: [0, 16, 8],
      L_UpperArm: [-20, 0, 4],
      R_UpperArm: [-20, 0, -4],
    },
  },
  shouldersRaised: {
    boneDegrees: {
      L_Clavicle: [0, -4, 17],
      R_Clavicle: [0, 4, -17],
      L_UpperArm: [0, 0, -15],
      R_UpperArm: [0, 0, 15],
    },
  },
};
