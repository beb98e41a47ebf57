// Poses with a prop in one hand.
import type { ArmPose, Pose } from './types';

const PHONE_ARM: ArmPose = {
  upperArm: [0.12, -1, 0.3],
  forearm: [-0.32, 0.58, 0.85],
  fingers: [-0.75, 0.38, 0.5],
  palmNormal: [-0.05, 0.7, -0.7],
  handShape: 'phoneGrip',
  heldProp: 'phone',
};
const OFFERING_ARM: ArmPose = {
  upperArm: [0.12, -1, 0.6],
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
        fingers: [0.15, 1, 0.2],
        palmNormal: [-1, 0.15, 0.15],
        handShape: 'phoneGrip',
        heldProp: 'phone',
      },
    },
  },
  holdingCup: {
    arms: {
      R: {
        upperArm: [0.11, -1, 0.2],
        forearm: [-0.2, 0.4, 0.9],
        fingers: [-0.35, 0.05, 0.9],
        palmNormal: [-0.9, 0, -0.35],
        handShape: 'cupGrip',
        heldProp: 'cup',
      },
    },
  },
  holdingNotebook: {
    arms: {
      R: {
        anchor: 'chest',
        offsetCm: [0, -13.5, 7],
        elbow: [0.5, -1, 0],
        fingers: [-0.95, 0.35, 0.1],
        palmNormal: [-0.15, 0, -1],
        handShape: 'edgeGrip',
        heldProp: 'notebook',
      },
    },
  },
  readingNotebook: {
    boneDegrees: LOWERED_HEAD,
    arms: {
      R: {
        ...PHONE_ARM,
        upperArm: [0.12, -1, 0.4],
        forearm: [-0.3, 0.42, 0.9],
        fingers: [-0.85, -0.05, 0.3],
        palmNormal: [-0.25, 0.65, -0.7],
        handShape: 'resting',
        heldProp: 'openNotebook',
      },
    },
    gaze: 'rightHand',
  },
  offeringCard: { arms: { R: { ...OFFERING_ARM, heldProp: 'card' } } },
  offeringTicket: { arms: { R: { ...OFFERING_ARM, heldProp: 'ticket' } } },
  offeringPassport: { arms: { R: { ...OFFERING_ARM, heldProp: 'passport' } } },
};
