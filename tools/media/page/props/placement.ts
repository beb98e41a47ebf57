// Positions props in the scene, under a seated person and in a hand.
import { Group, MathUtils, type Object3D, type Vector3Tuple } from 'three';

import { getPose } from '../../presets/poses';
import type { HeldPropName, PropName } from '../../presets/props';
import type { ScenePerson, SceneProp } from '../../sceneSchema';
import type { PersonState } from '../../timeline';
import { getPalmOffset } from '../body/hands';
import type { Rig } from '../body/rig';
import { SIDE_SIGNS, SIDES, type Side } from '../math';
import { loadProp } from './loadProp';

const CHAIR_AHEAD_OF_PELVIS_CM = 5;
/** During a transition between poses, a prop is drawn while its poses exceed this weight. */
const MIN_HELD_PROP_WEIGHT = 0.05;

/** From the center of the palm: [along the fingers, out of the palm, toward the thumb's side]. */
const GRIPS: Record<HeldPropName, { offsetCm: Vector3Tuple; eulerDegrees: Vector3Tuple }> = {
  phone: { offsetCm: [4.5, 1.6, 2.5], eulerDegrees: [0, -42, 6] },
  cup: { offsetCm: [1.8, 3.4, -4.5], eulerDegrees: [90, 0, 0] },
  notebook: { offsetCm: [6, 1, 5], eulerDegrees: [0, 0, 0] },
  card: { offsetCm: [9, 4, 4.5], eulerDegrees: [0, -35, 35] },
  ticket: { offsetCm: [10.5, 5.5, 6], eulerDegrees: [0, -35, 35] },
  passport: { offsetCm: [10, 5, 6], eulerDegrees: [0, -35, 35] },
};

export async function buildSceneProp({
  name,
  positionCm,
  yawDegrees,
  scale,
}: SceneProp): Promise<Object3D> {
  const prop = await loadProp(name);
  prop.position.set(...positionCm);
  prop.rotation.y = MathUtils.degToRad(yawDegrees);
  prop.scale.setScalar(scale);
  return prop;
}

async function buildChair(
  name: PropName,
  { positionCm, yawDegrees }: ScenePerson,
): Promise<Object3D> {
  const chair = await buildSceneProp({ name, positionCm, yawDegrees, scale: 1 });
  return chair.translateZ(CHAIR_AHEAD_OF_PELVIS_CM);
}

async function buildHeldProp(name: HeldPropName, rig: Rig, side: Side): Promise<Object3D> {
  const { offsetCm, eulerDegrees } = GRIPS[name];
  const [x, y, z] = eulerDegrees;
  const prop = await loadProp(name);
  prop.position.set(...offsetCm).add(getPalmOffset(rig));
  prop.rotation.set(MathUtils.degToRad(x), MathUtils.degToRad(y), MathUtils.degToRad(z));

  const handSpace = new Group().add(prop);
  handSpace.position.copy(rig.getPosition(`${side}_Hand`));
  handSpace.quaternion.copy(rig.getRotation(`${side}_Hand`));
  handSpace.scale.z = -SIDE_SIGNS[side];
  return handSpace;
}

function findHeldProp(state: PersonState, side: Side): HeldPropName | undefined {
  return Object.entries(state.armPoses[side])
    .filter(([, weight]) => weight > MIN_HELD_PROP_WEIGHT)
    .map(([poseName]) => getPose(poseName).arms?.[side]?.heldProp)
    .find((heldProp) => heldProp !== undefined);
}

/** Returns the person's chair and the props in their hands. Requires a posed `rig`. */
export async function buildPersonProps(
  rig: Rig,
  scenePerson: ScenePerson,
  state: PersonState,
): Promise<Object3D[]> {
  const props = scenePerson.seat ? [await buildChair(scenePerson.seat, scenePerson)] : [];
  for (const side of SIDES) {
    const heldProp = findHeldProp(state, side);
    if (heldProp) props.push(await buildHeldProp(heldProp, rig, side));
  }
  return props;
}
