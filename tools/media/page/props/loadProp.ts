// Creates a prop by name, in centimetres and resting on y = 0.
import { Box3, Group, Vector3, type Object3D, type Vector3Tuple } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

import {
  createCard,
  createCounter,
  createCup,
  createLaptop,
  createNotebook,
  createOpenNotebook,
  createPassport,
  createPhone,
  createTicket,
} from './proceduralProps';
import { TABLE_HEIGHT_CM, type PropName } from '../../presets/props';

/** Loads props/<fileStem>.glb and scales its bounding box to `sizeCm`. */
async function loadModel(fileStem: string, sizeCm: Vector3Tuple): Promise<Object3D> {
  const { scene } = await new GLTFLoader().loadAsync(`props/${fileStem}.glb`);
  const sourceSize = new Box3().setFromObject(scene).getSize(new Vector3());
  scene.scale.set(...sizeCm).divide(sourceSize);
  return new Group().add(scene);
}

const PROP_FACTORIES: Record<PropName, () => Object3D | Promise<Object3D>> = {
  diningChair: () => loadModel('dining_chair_02', [43, 94, 56]),
  schoolChair: () => loadModel('SchoolChair_01', [48, 85, 57]),
  table: () => loadModel('wooden_table_02', [113, TABLE_HEIGHT_CM, 70]),
  longTable: () => loadModel('wooden_table_02', [230, TABLE_HEIGHT_CM, 70]),
  schoolDesk: () => loadModel('SchoolDesk_01', [66, TABLE_HEIGHT_CM, 48]),
  teacup: () => loadModel('tea_set_01', [10, 6.4, 11.8]),
  binders: () => loadModel('binder_notebook', [58, 2, 20]),
  suitcases: () => loadModel('vintage_suitcase', [139, 49, 20]),
  counter: createCounter,
  laptop: createLaptop,
  phone: createPhone,
  cup: createCup,
  notebook: createNotebook,
  openNotebook: createOpenNotebook,
  card: createCard,
  ticket: createTicket,
  passport: createPassport,
};

const templates = new Map<PropName, Object3D>();

/** Instances share their geometry and materials, so they need no disposal. */
export async function loadProp(name: PropName): Promise<Object3D> {
  const template = templates.get(name) ?? (await PROP_FACTORIES[name]());
  templates.set(name, template);
  const prop = template.clone();
  prop.traverse((object) => {
    object.castShadow = true;
    object.receiveShadow = true;
  });
  return prop;
}
