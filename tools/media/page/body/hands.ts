// Shapes the fingers. In a hand bone's space, +X is along the fingers and +Y is out of the palm.
import { MathUtils, Vector3, type Object3D } from 'three';

import type { FingerCurl, HandShape } from '../../presets/poses/handShapes';
import { SIDE_SIGNS, type Side } from '../math';
import type { Rig } from './rig';

/** Returns the distance in centimetres from `point` to a solid; zero or less is inside. */
export type DistanceFunction = (point: Vector3) => number;

/** The distance from the wrist to the middle knuckle for which hand lengths are specified. */
const REFERENCE_PALM_LENGTH_CM = 9.5;
const PALM_CENTER_CM = new Vector3(6.6, 1.8, 0);
const FINGER_RADIUS_CM = 0.7;
const MIDDLE_FINGER_INDEX = 1;
/** Finger0 is the thumb. The segments of Finger1 are Finger1, Finger11 and Finger12. */
const SEGMENT_SUFFIXES = ['', '1', '2'];
const CURL_STEP_COUNT = 30;

/** Returns the size of the person's hands relative to an adult's. */
export function getHandScale(rig: Rig): number {
  const palmLengthCm = rig
    .getJoint('L_Hand')
    .restPosition.distanceTo(rig.getJoint('L_Finger2').restPosition);
  return palmLengthCm / REFERENCE_PALM_LENGTH_CM;
}

/** Returns the center of the palm's surface in the hand bone's space. */
export function getPalmOffset(rig: Rig): Vector3 {
  return PALM_CENTER_CM.clone().multiplyScalar(getHandScale(rig));
}

function getSegmentEnd(segment: Object3D): Vector3 {
  // The tip segment has no child bone, so it takes the length of the segment before it.
  const lengthCm = (segment.children[0] ?? segment).position.length();
  return segment.localToWorld(new Vector3(lengthCm, 0, 0));
}

/** Flexes all joints together. A segment that touches `collider` stops the joints that move it. */
function curlFinger(
  segments: Object3D[],
  curlDegrees: FingerCurl,
  collider?: DistanceFunction,
): void {
  let firstFreeIndex = 0;
  for (let step = 1; step <= CURL_STEP_COUNT; step++) {
    const contactIndex = collider
      ? segments.findLastIndex((segment) => collider(getSegmentEnd(segment)) < FINGER_RADIUS_CM)
      : -1;
    firstFreeIndex = Math.max(firstFreeIndex, contactIndex + 1);
    for (const [index, segment] of segments.entries()) {
      if (index < firstFreeIndex) continue;
      segment.rotation.z = MathUtils.degToRad(curlDegrees[index] ?? 0) * (step / CURL_STEP_COUNT);
    }
  }
}

/** `collider` takes world positions. */
export function applyHandShape(
  rig: Rig,
  side: Side,
  shape: HandShape,
  collider?: DistanceFunction,
): void {
  const thumbSign = -SIDE_SIGNS[side];
  shape.curlDegrees.forEach((curlDegrees, fingerIndex) => {
    const fingerName = `${side}_Finger${fingerIndex + 1}`;
    const segments = SEGMENT_SUFFIXES.map((suffix) => rig.getJoint(fingerName + suffix).bone);
    const spreadDegrees = thumbSign * (fingerIndex - MIDDLE_FINGER_INDEX) * shape.spreadDegrees;
    for (const segment of segments) segment.rotation.set(0, 0, 0, 'XYZ');
    // ZYX spreads before it flexes, so that flexed fingers stay together.
    rig.getJoint(fingerName).bone.rotation.set(0, MathUtils.degToRad(spreadDegrees), 0, 'ZYX');
    curlFinger(segments, curlDegrees, collider);
  });

  const handRotation = rig.getRotation(`${side}_Hand`);
  shape.thumbDirections.forEach(([x, y, z], index) => {
    const direction = new Vector3(x, y, thumbSign * z).applyQuaternion(handRotation);
    rig.aimBone(`${side}_Finger0${SEGMENT_SUFFIXES[index]}`, direction);
  });
}
