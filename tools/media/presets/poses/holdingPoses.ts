// Poses with a prop in one hand.
import type { ArmPose, Pose } from './types';

const PHONE_ARM: ArmPose = {
  upperArm: [0.12, -1, 0.3],
  forearm: [-0.3, 0.5, 0.85],
  fingers: [-0.7, 0.45, 0.55],
  palmNormal: [-0.05, 0.7, -0.7],
  handShape: 'cupped',
  heldProp: 'phone',
};
const OFFERING_ARM: ArmPose = {
  upperArm: [0.15, -1, 0.45],
  forearm: [-0.1, 0.28, 0.9],
  fingers: [-0.4, 0.5, 0.7],
  palmNormal: [-0.6, 0.4, -0.7],
  handShape: 'pinch',
};
const LOWERED_HEAD: Pose['boneDegrees'] = { Neck: [11, 0, 0], Head: [15, -3, 0] };

export const HOLDING_POSES: Record<string, Pose> = {
  holdingPhone: { arms: { R: PHONE_ARM } },
  lookingAtPhone: { boneDegrees: LOWERED_HEAD, arms: { R: PHONE_ARM }, gaze: 'rightHand' },
  phoneAtEar: {
    boneDegrees: { Head: [0, 0, 4] },
    arms: {
      R: {
        anchor: 'ear',
        offsetCm: [1.5, -10, 5],
        elbow: [0.3, -1, 0.5],
        fingers: [0.2, 1, 0.05],
        palmNormal: [-1, 0.15, 0.15],
        handShape: 'cupped',
        heldProp: 'phone',
      },
    },
  },
  holdingCup: {
    arms: {
      R: {
        upperArm: [0.14, -1, 0.2],
        forearm: [-0.2, 0.4, 0.9],
        fingers: [-0.35, 0.05, 0.9],
        palmNormal: [-0.9, 0, -0.35],
        handShape: 'grip',
        heldProp: 'cup',
      },
    },
  },
  holdingNotebook: {
    arms: {
      R: {
        anchor: 'chest',
        offsetCm: [9, -17, 8],
        elbow: [0.5, -1, 0],
        fingers: [-0.95, 0.3, 0.15],
        palmNormal: [-0.15, 0, -1],
        handShape: 'flat',
        heldProp: 'notebook',
      },
    },
  },
  readingNotebook: {
    boneDegrees: LOWERED_HEAD,
    arms: {
      R: {
        ...PHONE_ARM,
        forearm: [-0.3, 0.25, 0.9],
        fingers: [-0.85, 0.25, 0.4],
        handShape: 'flat',
        heldProp: 'notebook',
      },
    },
    gaze: 'rightHand',
  },
  offeringCard: { arms: { R: { ...OFFERING_ARM, heldProp: 'card' } } },
  offeringTicket: { arms: { R: { ...OFFERING_ARM, heldProp: 'ticket' } } },
  offeringPassport: { arms: { R: { ...OFFERING_ARM, heldProp: 'passport' } } },
};
