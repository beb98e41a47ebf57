// Hashes a scene together with the presets that it uses.
import { createHash } from 'node:crypto';

import { ACTION_UNITS } from '../presets/actionUnits';
import { EXPRESSIONS } from '../presets/expressions';
import { FRAMINGS } from '../presets/framings';
import { getPersonTraits } from '../presets/personTraits';
import { POSES } from '../presets/poses';
import { HAND_SHAPES } from '../presets/poses/handShapes';
import { COUNTER_HEIGHT_CM, SEAT_HEIGHT_CM, TABLE_HEIGHT_CM } from '../presets/props';
import type { Scene } from '../sceneSchema';

/** Increment after a code change that alters every output, such as the lighting. */
const RENDERER_VERSION = 1;
const HASH_LENGTH = 16;
/** The expression, poses and blink that apply without being named in a scene. */
const IMPLICIT_PRESET_NAMES = ['neutral', 'relaxed', 'handsOnLap', 'AU45'];

/** Returns every string and object key in `value`, at any depth. */
function collectNames(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [key, ...collectNames(child)]);
}

function selectPresets(presets: object, names: string[]): [string, unknown][] {
  return Object.entries(presets).filter(([name]) => names.includes(name));
}

export function computeSceneHash(scene: Scene): string {
  const names = [...IMPLICIT_PRESET_NAMES, ...collectNames(scene)];
  const expressions = selectPresets(EXPRESSIONS, names);
  const poses = selectPresets(POSES, names);
  const actionUnitNames = [...names, ...collectNames(expressions)].map((name) =>
    name.replace(/[LR]$/, ''),
  );
  const inputs = [
    RENDERER_VERSION,
    scene,
    expressions,
    selectPresets(ACTION_UNITS, actionUnitNames),
    poses,
    selectPresets(HAND_SHAPES, collectNames(poses)),
    [COUNTER_HEIGHT_CM, SEAT_HEIGHT_CM, TABLE_HEIGHT_CM],
    selectPresets(FRAMINGS, names),
    scene.people.map(({ id }) => getPersonTraits(id)),
  ];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex').slice(0, HASH_LENGTH);
}
