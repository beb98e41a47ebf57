// Props built from primitives. Each is in centimetres, centered, and rests on y = 0.
import {
  CylinderGeometry,
  Group,
  Mesh,
  MeshStandardMaterial,
  type BufferGeometry,
  type Vector3Tuple,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

import { COUNTER_HEIGHT_CM } from '../../presets/props';

const PAPER_COLOR = '#ece8df';
const ALUMINUM_COLOR = '#9da2a9';
const CORNER_SEGMENT_COUNT = 4;

function createMesh(geometry: BufferGeometry, color: string): Mesh {
  return new Mesh(geometry, new MeshStandardMaterial({ color, roughness: 0.6 }));
}

/** Returns a horizontal slab. `baseCm` is the center of its bottom face. */
function createSlab(
  color: string,
  [width, height, depth]: Vector3Tuple,
  baseCm: Vector3Tuple = [0, 0, 0],
  cornerRadiusCm = 0.4,
): Mesh {
  // RoundedBoxGeometry limits the radius to half the height, so a thin slab is scaled down from a thick one.
  const unscaledHeight = Math.max(height, 4 * cornerRadiusCm);
  const geometry = new RoundedBoxGeometry(
    width,
    unscaledHeight,
    depth,
    CORNER_SEGMENT_COUNT,
    cornerRadiusCm,
  );
  geometry
    .scale(1, height / unscaledHeight, 1)
    .translate(0, height / 2, 0)
    .translate(...baseCm);
  return createMesh(geometry, color);
}

export function createPhone(): Group {
  const body = createSlab('#39424f', [14.6, 0.9, 7.1], [0, 0, 0], 1);
  const screen = createSlab('#10141b', [13.9, 0.1, 6.5], [0, 0.87, 0], 0.8);
  const lens = createSlab('#0c0d10', [2.6, 0.2, 2.6], [5.3, -0.15, 1.6], 0.7);
  return new Group().add(body, screen, lens);
}

export function createCup(): Group {
  const body = createMesh(new CylinderGeometry(3.9, 2.8, 12).translate(0, 6, 0), PAPER_COLOR);
  const sleeve = createMesh(new CylinderGeometry(3.7, 3.25, 5).translate(0, 6, 0), '#9a6b42');
  const lid = createMesh(new CylinderGeometry(3.7, 4.2, 1.2).translate(0, 12.4, 0), '#3a302b');
  return new Group().add(body, sleeve, lid);
}

export function createNotebook(): Group {
  const coverColor = '#2c6e72';
  const backCover = createSlab(coverColor, [17, 0.25, 23]);
  const pages = createSlab(PAPER_COLOR, [16.5, 1, 22.4], [0, 0.25, 0]);
  const frontCover = createSlab(coverColor, [17, 0.25, 23], [0, 1.25, 0]);
  const strap = createSlab('#1d2c30', [0.8, 1.7, 23.2], [6, -0.1, 0], 0.1);
  return new Group().add(backCover, pages, frontCover, strap);
}

// The details of flat props are thicker than the base, so that they show on both faces.
export function createCard(): Group {
  const chip = createSlab('#d9b75f', [1.3, 0.2, 1.1], [2.4, -0.04, 0], 0.2);
  return new Group().add(createSlab('#2a6fc4', [8.6, 0.12, 5.4]), chip);
}

export function createTicket(): Group {
  const header = createSlab('#d9722e', [15, 0.2, 1.7], [0, -0.04, 2.5], 0.1);
  const textLines = [0.4, -0.8, -2].map((z) =>
    createSlab('#666b73', [7, 0.2, 0.35], [2.5, -0.04, z], 0.1),
  );
  return new Group().add(createSlab(PAPER_COLOR, [15, 0.12, 6.6]), header, ...textLines);
}

export function createPassport(): Group {
  const emblem = createMesh(new CylinderGeometry(1.6, 1.6, 0.5).translate(1.5, 0.2, 0), '#d9b75f');
  return new Group().add(createSlab('#6b1f31', [12.5, 0.4, 8.8]), emblem);
}

/** The screen faces -Z, toward a person who faces the camera. */
export function createLaptop(): Group {
  const keyboard = createSlab('#26282d', [27, 0.1, 10], [0, 1.15, 3]);
  const lid = new Group().add(
    createSlab(ALUMINUM_COLOR, [31, 0.6, 21], [0, 0, -10.5], 1),
    createSlab('#c9dcec', [29, 0.1, 18.5], [0, -0.1, -10.5]),
  );
  lid.position.set(0, 1, 10);
  lid.rotation.x = 0.6 * Math.PI;
  return new Group().add(createSlab(ALUMINUM_COLOR, [31, 1.2, 21], [0, 0, 0], 1), keyboard, lid);
}

export function createCounter(): Group {
  const topThicknessCm = 4;
  const cabinetHeightCm = COUNTER_HEIGHT_CM - topThicknessCm;
  const cabinet = createSlab('#4d6068', [214, cabinetHeightCm, 42]);
  const top = createSlab('#a88d6c', [220, topThicknessCm, 48], [0, cabinetHeightCm, 0], 1);
  return new Group().add(cabinet, top);
}
