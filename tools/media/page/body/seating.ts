// Bends the legs of a standing rig into a seated position, so any clip or pose works on a chair.
import { Vector3 } from 'three';

import { SEAT_HEIGHT_CM } from '../../presets/props';
import { SIDE_SIGNS, SIDES } from '../math';
import type { Rig } from './rig';

const HIP_JOINT_ABOVE_SEAT_CM = 7;

/** Requires a rig at the origin that faces +Z. */
export function applySeatedPosture(rig: Rig): void {
  for (const side of SIDES) {
    rig.aimBone(`${side}_Thigh`, new Vector3(SIDE_SIGNS[side] * 0.03, -0.12, 1));
    rig.aimBone(`${side}_Calf`, new Vector3(0, -1, 0.1));
  }
  const hipCenter = rig.getPosition('L_Thigh').lerp(rig.getPosition('R_Thigh'), 0.5);
  const seatedHipCenter = new Vector3(0, SEAT_HEIGHT_CM + HIP_JOINT_ABOVE_SEAT_CM, 0);
  rig.getJoint('Root').bone.position.add(seatedHipCenter).sub(hipCenter);
}
