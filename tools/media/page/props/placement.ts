// Positions props in the scene, under a seated person and in a hand.
import { MathUtils, type Object3D } from 'three';

import { getPose } from '../../presets/poses';
import type { HeldPropName, PropName } from '../../presets/props';
import type { ScenePerson, SceneProp } from '../../sceneSchema';
import type { PersonState } from '../../timeline';
import type { Rig } from '../body/rig';
import { SIDES, type Side } from '../math';
import { computeHeldPropMatrix } from './grips';
import { loadProp } from './loadProp';

const CHAIR_AHEAD_OF_PELVIS_CM = 5;
/** During a transition between poses, a prop is drawn while its poses exceed this weight. */
const MIN_HELD_PROP_WEIGHT = 0.05;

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
  const prop = await loadProp(name);
  prop.applyMatrix4(computeHeldPropMatrix(name, rig, side));
  return prop;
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
