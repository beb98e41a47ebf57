// Resolves each kind of arm pose to the world directions of the arm's segments.
import { MathUtils, Vector3, type Quaternion, type Vector3Tuple } from 'three';

import type { AnchoredArmPose, ArmPose } from '../../presets/poses/types';
import { SIDE_SIGNS, type Side } from '../math';
import type { Person } from '../person';
import { locateAnchor } from './anchors';
import { computeCrossedArm } from './crossedArms';
import type { BodyDimensions } from './dimensions';
import { getPalmOffset } from './hands';

/** The shoulder-to-wrist length for which `offsetCm` is specified. */
const REFERENCE_ARM_LENGTH_CM = 54;
/** A fully straight arm has no defined elbow axis. */
const MAX_EXTENSION_FRACTION = 0.99;

/** Unit vectors. */
export type ArmDirections = Record<'upperArm' | 'forearm' | 'fingers' | 'palmNormal', Vector3>;

function toWorldVector(
  [outward, up, forward]: Vector3Tuple,
  side: Side,
  rotation: Quaternion,
): Vector3 {
  return new Vector3(SIDE_SIGNS[side] * outward, up, forward).applyQuaternion(rotation);
}

/** Two-bone inverse kinematics by the law of cosines. The elbow bends toward `pole`. */
function solveElbow(
  { upperArmLengthCm, forearmLengthCm }: BodyDimensions,
  shoulderToWrist: Vector3,
  pole: Vector3,
): Pick<ArmDirections, 'upperArm' | 'forearm'> {
  const axis = shoulderToWrist.clone().normalize();
  const distanceCm = Math.min(
    shoulderToWrist.length(),
    MAX_EXTENSION_FRACTION * (upperArmLengthCm + forearmLengthCm),
  );
  const cosine = MathUtils.clamp(
    (upperArmLengthCm ** 2 + distanceCm ** 2 - forearmLengthCm ** 2) /
      (2 * upperArmLengthCm * distanceCm),
    -1,
    1,
  );
  const upperArm = pole
    .clone()
    .projectOnPlane(axis)
    .setLength(Math.sqrt(1 - cosine ** 2))
    .addScaledVector(axis, cosine);
  const forearm = axis
    .multiplyScalar(distanceCm)
    .addScaledVector(upperArm, -upperArmLengthCm)
    .normalize();
  return { upperArm, forearm };
}

function solveAnchoredArm(
  { rig, anchors, dimensions }: Person,
  side: Side,
  pose: AnchoredArmPose,
): ArmDirections {
  const { position, rotation } = locateAnchor(rig, anchors, pose.anchor, side);
  const fingers = toWorldVector(pose.fingers, side, rotation).normalize();
  const palmNormal = toWorldVector(pose.palmNormal, side, rotation)
    .projectOnPlane(fingers)
    .normalize();
  const armScale =
    (dimensions.upperArmLengthCm + dimensions.forearmLengthCm) / REFERENCE_ARM_LENGTH_CM;
  const palmOffset = getPalmOffset(rig);
  const shoulderToWrist = position
    .addScaledVector(toWorldVector(pose.offsetCm, side, rotation), armScale)
    .addScaledVector(fingers, -palmOffset.x)
    .addScaledVector(palmNormal, -palmOffset.y)
    .sub(rig.getPosition(`${side}_UpperArm`));
  const pole = toWorldVector(pose.elbow, side, rig.getRotationFromRest('Spine2'));
  return { ...solveElbow(dimensions, shoulderToWrist, pole), fingers, palmNormal };
}

export function resolveArmDirections(person: Person, side: Side, pose: ArmPose): ArmDirections {
  if ('anchor' in pose) return solveAnchoredArm(person, side, pose);
  const { upperArm, forearm } =
    'wristRiseRadii' in pose ? computeCrossedArm(person.dimensions, pose.wristRiseRadii) : pose;
  const chestRotation = person.rig.getRotationFromRest('Spine2');
  const toDirection = (vector: Vector3Tuple): Vector3 =>
    toWorldVector(vector, side, chestRotation).normalize();
  return {
    upperArm: toDirection(upperArm),
    forearm: toDirection(forearm),
    fingers: toDirection(pose.fingers),
    palmNormal: toDirection(pose.palmNormal),
  };
}
