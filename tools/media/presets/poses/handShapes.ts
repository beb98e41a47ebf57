import type { Vector3Tuple } from 'three';

export interface HandShape {
  /** Flexion of each joint of the index, middle, ring and little finger. */
  curlDegrees: [number, number, number, number];
  /** Angle between adjacent fingers. */
  spreadDegrees?: number;
  /** Directions in hand space: [along the fingers, out of the palm, toward the thumb's side]. */
  thumbBase: Vector3Tuple;
  thumbTip: Vector3Tuple;
}

export const HAND_SHAPES = {
  relaxed: {
    curlDegrees: [10, 14, 17, 20],
    spreadDegrees: 2,
    thumbBase: [0.7, 0.35, 0.6],
    thumbTip: [1, 0.25, 0.3],
  },
  open: {
    curlDegrees: [3, 4, 6, 8],
    spreadDegrees: 6,
    thumbBase: [0.65, 0.2, 0.75],
    thumbTip: [0.8, 0.1, 0.6],
  },
  flat: {
    curlDegrees: [4, 5, 6, 7],
    spreadDegrees: 2,
    thumbBase: [0.8, 0.15, 0.55],
    thumbTip: [1, 0, 0.25],
  },
  cupped: { curlDegrees: [19, 21, 23, 25], thumbBase: [0.8, 0.25, 0.5], thumbTip: [1, 0.2, 0.05] },
  looseFist: {
    curlDegrees: [44, 52, 57, 60],
    thumbBase: [0.75, 0.45, 0.45],
    thumbTip: [0.9, 0.45, -0.1],
  },
  fist: { curlDegrees: [72, 75, 77, 78], thumbBase: [0.7, 0.6, 0.4], thumbTip: [0.7, 0.5, -0.5] },
  pointing: {
    curlDegrees: [2, 68, 74, 76],
    thumbBase: [0.7, 0.6, 0.35],
    thumbTip: [0.7, 0.5, -0.5],
  },
  thumbUp: { curlDegrees: [70, 73, 75, 76], thumbBase: [0.55, 0.2, 0.85], thumbTip: [0.1, 0, 1] },
  grip: { curlDegrees: [27, 31, 33, 34], thumbBase: [0.5, 0.8, 0.35], thumbTip: [0.6, 0.8, 0.05] },
  pinch: {
    curlDegrees: [30, 40, 50, 56],
    thumbBase: [0.75, 0.45, 0.5],
    thumbTip: [0.9, 0.4, -0.05],
  },
} satisfies Record<string, HandShape>;

export type HandShapeName = keyof typeof HAND_SHAPES;
