// Poses in which a hand touches the body, the other hand or furniture.
import type { AnchoredArmPose, CrossedArmPose, Pose } from './types';

/** Rests on the opposite upper arm. */
const UPPER_CROSSED_ARM: CrossedArmPose = {
  wristRiseRadii: 1.3,
  fingers: [-0.9, 0.3, -0.36],
  palmNormal: [0.4, -0.38, -1],
  handShape: 'cupped',
};
/** Passes under the opposite elbow. */
const LOWER_CROSSED_ARM: CrossedArmPose = {
  wristRiseRadii: -1,
  fingers: [-0.62, 0, -0.8],
  palmNormal: [0.7, 0.3, -0.6],
  handShape: 'relaxed',
};
const HIP_ARM: AnchoredArmPose = {
  anchor: 'hip',
  offsetCm: [0, 2, 2],
  elbow: [1, 0, -0.45],
  fingers: [-0.35, -0.55, 0.75],
  palmNormal: [-1, -0.1, -0.35],
  handShape: 'relaxed',
};
const BEHIND_BACK_ARM: AnchoredArmPose = {
  anchor: 'lowerBack',
  offsetCm: [2, -6, -6],
  elbow: [0.6, 0, -1],
  fingers: [-0.7, -0.7, 0],
  palmNormal: [0, 0, -1],
  handShape: 'cupped',
};
const LAP_ARM: AnchoredArmPose = {
  anchor: 'thigh',
  offsetCm: [0, 8, 0],
  elbow: [0.5, -0.3, -1],
  fingers: [-0.5, -0.15, 1],
  palmNormal: [0, -1, 0],
  handShape: 'relaxed',
};
const TABLE_ARM: AnchoredArmPose = {
  anchor: 'table',
  offsetCm: [10, 0.9, 41],
  elbow: [0.6, -1, -0.1],
  fingers: [-0.9, 0.1, 0.8],
  palmNormal: [-0.15, -1, -0.1],
  handShape: 'resting',
};
const COUNTER_ARM: AnchoredArmPose = {
  ...TABLE_ARM,
  anchor: 'counter',
  offsetCm: [13, 0.9, 35],
  elbow: [0.4, -0.5, -1],
};

export const CONTACT_POSES: Record<string, Pose> = {
  armsCrossed: {
    boneDegrees: { L_Clavicle: [0, -14, 3], R_Clavicle: [0, 14, -1] },
    arms: { L: UPPER_CROSSED_ARM, R: LOWER_CROSSED_ARM },
  },
  huggingSelf: {
    boneDegrees: {
      Spine2: [7, 0, 0],
      Neck: [7, 0, 0],
      Head: [-9, 0, 0],
      L_Clavicle: [0, -22, 12],
      R_Clavicle: [0, 22, -11],
    },
    arms: {
      L: { ...UPPER_CROSSED_ARM, wristRiseRadii: 1.7, fingers: [-0.85, 0.45, -0.35] },
      R: { ...LOWER_CROSSED_ARM, wristRiseRadii: -0.6 },
    },
  },
  handsOnHips: { arms: { L: HIP_ARM, R: HIP_ARM } },
  handOnHip: { arms: { R: HIP_ARM } },
  handsBehindBack: {
    boneDegrees: { L_Clavicle: [0, 9, 0], R_Clavicle: [0, -9, 0] },
    arms: { L: BEHIND_BACK_ARM, R: BEHIND_BACK_ARM },
  },
  handsClasped: {
    arms: {
      L: {
        anchor: 'belly',
        offsetCm: [3.5, 3, 5],
        elbow: [0.6, -0.6, -0.6],
        fingers: [-0.9, -0.35, 0.2],
        palmNormal: [0, 0.3, -1],
        handShape: 'looseFist',
      },
      R: {
        anchor: 'belly',
        offsetCm: [3, 3, 9],
        elbow: [0.6, -0.6, -0.6],
        fingers: [-0.9, -0.35, 0.35],
        palmNormal: [-0.2, 0, -1],
        handShape: 'cupped',
      },
    },
  },
  fidgeting: {
    arms: {
      L: {
        anchor: 'belly',
        offsetCm: [5, 9, 11],
        elbow: [0.6, -1, -0.2],
        fingers: [-0.85, 0.1, 0.5],
        palmNormal: [-0.3, 0.6, -0.7],
        handShape: 'beckoning',
      },
      R: {
        anchor: 'belly',
        offsetCm: [6, 13, 12],
        elbow: [0.6, -1, -0.2],
        fingers: [-0.85, 0.15, 0.5],
        palmNormal: [-0.3, -0.8, -0.4],
        handShape: 'pinch',
      },
    },
  },
  fidgetingAlternate: {
    arms: {
      L: {
        anchor: 'belly',
        offsetCm: [5, 10, 11],
        elbow: [0.6, -1, -0.2],
        fingers: [-0.85, 0.15, 0.45],
        palmNormal: [-0.3, 0.3, -0.9],
        handShape: 'looseFist',
      },
      R: {
        anchor: 'belly',
        offsetCm: [3, 13, 14],
        elbow: [0.6, -1, -0.2],
        fingers: [-0.85, 0.1, 0.5],
        palmNormal: [-0.3, -0.6, -0.7],
        handShape: 'cupped',
      },
    },
  },
  handOnChest: {
    arms: {
      R: {
        anchor: 'chest',
        offsetCm: [4, 2.5, 0.7],
        elbow: [0.35, -1, 0.35],
        fingers: [-0.75, 0.6, -0.28],
        palmNormal: [0.05, -0.4, -1],
        handShape: 'flat',
      },
    },
  },
  handOnStomach: {
    arms: {
      R: {
        anchor: 'belly',
        offsetCm: [3, 6, 1],
        elbow: [1, -0.5, 0.2],
        fingers: [-1, -0.1, 0.05],
        palmNormal: [0, 0, -1],
        handShape: 'flat',
      },
    },
  },
  handToChin: {
    boneDegrees: { Head: [4, 0, 3] },
    arms: {
      R: {
        anchor: 'mouth',
        offsetCm: [2.6, -9.3, 2.4],
        elbow: [0.25, -1, 0.3],
        fingers: [-0.45, 0.9, -0.1],
        palmNormal: [-0.6, -0.15, -0.8],
        handShape: 'chinRest',
      },
    },
  },
  handOverMouth: {
    arms: {
      R: {
        anchor: 'mouth',
        offsetCm: [5.5, -6.5, 1.5],
        elbow: [0.35, -1, 0.3],
        fingers: [-0.75, 0.62, 0.25],
        palmNormal: [-0.2, 0, -1],
        handShape: 'relaxed',
      },
    },
  },
  rubbingNeck: {
    boneDegrees: { R_Clavicle: [0, 0, -6], Head: [6, 0, -6] },
    arms: {
      R: {
        anchor: 'neck',
        offsetCm: [7.5, -1, 4],
        elbow: [0.6, -0.9, 0.6],
        fingers: [-0.2, 0.55, -0.8],
        palmNormal: [-1, -0.2, 0.1],
        handShape: 'cupped',
      },
    },
  },
  handToEar: {
    boneDegrees: { Spine1: [4, 0, 3], Head: [-3, 14, 3] },
    arms: {
      R: {
        anchor: 'ear',
        offsetCm: [4.5, -6, 0],
        elbow: [0.7, -1, 0.4],
        fingers: [-0.05, 1, -0.3],
        palmNormal: [-0.6, 0.15, 0.8],
        handShape: 'cupped',
      },
    },
  },
  whispering: {
    boneDegrees: { Spine1: [6, 0, 0], Head: [-4, 0, 0] },
    arms: {
      R: {
        anchor: 'mouth',
        offsetCm: [7.5, -7, 1],
        elbow: [0.4, -1, 0.3],
        fingers: [-0.1, 1, 0.2],
        palmNormal: [-0.85, -0.1, 0.55],
        handShape: 'cupped',
      },
    },
  },
  handsOnLap: { arms: { L: LAP_ARM, R: LAP_ARM } },
  forearmsOnTable: {
    boneDegrees: { Spine: [6, 0, 0], Spine1: [4, 0, 0], Head: [-10, 0, 0] },
    arms: { L: TABLE_ARM, R: { ...TABLE_ARM, offsetCm: [10, 0.9, 47], fingers: [-0.7, 0.1, 0.9] } },
  },
  handsOnCounter: {
    boneDegrees: { Spine: [4, 0, 0], Head: [-4, 0, 0] },
    arms: { L: COUNTER_ARM, R: { ...COUNTER_ARM, offsetCm: [12, 0.9, 38] } },
  },
};
