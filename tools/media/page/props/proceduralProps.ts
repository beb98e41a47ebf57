// Props built from primitives. Each is in centimetres, centered, and rests on y = 0.
import {
  CylinderGeometry,
  Group,
  MathUtils,
  Mesh,
  MeshStandardMaterial,
  type BufferGeometry,
  type Vector3Tuple,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

import {
  createDecal,
  drawCardFace,
  drawNotebookLabel,
  drawPassportCover,
  drawTicketFace,
} from './decals';
import { COUNTER_HEIGHT_CM } from '../../presets/props';

export const SLAB_SIZES_CM = {
  phone: [14.6, 0.9, 7.1],
  notebook: [17, 2, 23],
  card: [8.6, 0.12, 5.4],
  ticket: [15, 0.12, 6.6],
  passport: [12.5, 0.6, 8.8],
} satisfies Record<string, Vector3Tuple>;
export const CUP_SIZE_CM = { bottomRadius: 2.8, topRadius: 3.9, height: 12 };
/** The angle by which each cover of the open notebook rises from the spine. */
export const OPEN_COVER_RADIANS = MathUtils.degToRad(22);

const PAPER_COLOR = '#ece8df';
const ALUMINUM_COLOR = '#9da2a9';
const NOTEBOOK_COLOR = '#2c6e72';
const NOTEBOOK_SPINE_COLOR = '#1d474b';
/** Prevents z-fighting between a decal and its slab. */
const DECAL_GAP_CM = 0.03;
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

/** Returns a copy of `decal` for the top face and for the bottom face of a slab. */
function createDecalPair(decal: Mesh, slabHeightCm: number): Group {
  const top = new Group().add(decal.clone()).translateY(slabHeightCm + DECAL_GAP_CM);
  const bottom = new Group().add(decal.clone()).translateY(-DECAL_GAP_CM);
  return new Group().add(top.rotateX(-Math.PI / 2), bottom.rotateX(Math.PI / 2));
}

/** Returns a block of pages between two covers. */
function createBook(coverColor: string, [width, height, depth]: Vector3Tuple): Group {
  const coverHeight = height / 6;
  return new Group().add(
    createSlab(coverColor, [width, coverHeight, depth], [0, 0, 0], 0.7),
    createSlab(
      PAPER_COLOR,
      [width - 0.2, height - 2 * coverHeight, depth - 0.2],
      [0, coverHeight, 0],
    ),
    createSlab(coverColor, [width, coverHeight, depth], [0, height - coverHeight, 0], 0.7),
  );
}

export function createPhone(): Group {
  const body = createSlab('#4b586b', SLAB_SIZES_CM.phone, [0, 0, 0], 1);
  const screen = createSlab('#10141b', [13.9, 0.1, 6.5], [0, 0.87, 0], 0.8);
  const cameraPlate = createSlab(ALUMINUM_COLOR, [3.4, 0.2, 1.9], [4.9, -0.15, 1.9], 0.8);
  const lenses = [4.1, 5.7].map((x) =>
    createMesh(new CylinderGeometry(0.62, 0.62, 0.2).translate(x, -0.15, 1.9), '#0c0d10'),
  );
  return new Group().add(body, screen, cameraPlate, ...lenses);
}

export function createCup(): Group {
  const { bottomRadius, topRadius, height } = CUP_SIZE_CM;
  const lidColor = '#3a302b';
  const body = createMesh(
    new CylinderGeometry(topRadius, bottomRadius, height).translate(0, height / 2, 0),
    PAPER_COLOR,
  );
  const sleeve = createMesh(new CylinderGeometry(3.8, 3.3, 5.5).translate(0, 7, 0), '#8a5a36');
  const lidRim = createMesh(new CylinderGeometry(4.15, 4.2, 0.6).translate(0, height, 0), lidColor);
  const lidTop = createMesh(
    new CylinderGeometry(3.3, 3.7, 1.2).translate(0, height + 0.8, 0),
    lidColor,
  );
  return new Group().add(body, sleeve, lidRim, lidTop);
}

export function createNotebook(): Group {
  const [, height, depth] = SLAB_SIZES_CM.notebook;
  const spine = createSlab(NOTEBOOK_SPINE_COLOR, [2.2, height + 0.2, depth + 0.1], [-7.6, -0.1, 0]);
  const strap = createSlab('#1d2c30', [0.8, height + 0.2, depth + 0.2], [6.4, -0.1, 0], 0.1);
  const labels = createDecalPair(createDecal(8, 4.2, drawNotebookLabel), height);
  return new Group().add(createBook(NOTEBOOK_COLOR, SLAB_SIZES_CM.notebook), spine, strap, labels);
}

/** The spine lies along Z and the pages face +Y. */
export function createOpenNotebook(): Group {
  const halves = [-1, 1].map((sign) => {
    const cover = createSlab(NOTEBOOK_COLOR, [13.5, 0.3, 19], [sign * 6.75, 0, 0]);
    const spine = createSlab(NOTEBOOK_SPINE_COLOR, [1.8, 0.3, 19.1], [sign * 0.7, -0.1, 0], 0.1);
    const pages = createSlab(PAPER_COLOR, [13.1, 0.8, 18.7], [sign * 6.6, 0.3, 0], 0.2);
    return new Group().add(cover, spine, pages).rotateZ(sign * OPEN_COVER_RADIANS);
  });
  return new Group().add(...halves);
}

export function createCard(): Group {
  const [width, height, depth] = SLAB_SIZES_CM.card;
  const faces = createDecalPair(createDecal(width, depth, drawCardFace), height);
  return new Group().add(createSlab('#2a6fc4', SLAB_SIZES_CM.card), faces);
}

export function createTicket(): Group {
  const [width, height, depth] = SLAB_SIZES_CM.ticket;
  const faces = createDecalPair(createDecal(width, depth, drawTicketFace), height);
  return new Group().add(createSlab(PAPER_COLOR, SLAB_SIZES_CM.ticket), faces);
}

/** The top of the cover points along +X. */
export function createPassport(): Group {
  const [width, height, depth] = SLAB_SIZES_CM.passport;
  const cover = createDecal(depth, width, drawPassportCover).rotateZ(-Math.PI / 2);
  return new Group().add(
    createBook('#6b1f31', SLAB_SIZES_CM.passport),
    createDecalPair(cover, height),
  );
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
