import type { Vector3Tuple } from 'three';

/** Flexion of a finger's [base, middle, tip] joints. */
export type FingerCurl = [number, number, number];

export interface HandShape {
  /** Index, middle, ring and little finger. A finger stops earlier at a held prop or a table. */
  curlDegrees: [FingerCurl, FingerCurl, FingerCurl, FingerCurl];
  /** Angle between adjacent fingers. Parallel fingers leave gaps, which about -4 closes. */
  spreadDegrees: number;
  /** The [base, middle, tip] segments, each as [along the fingers, out of the palm, toward the thumb's side]. */
  thumbDirections: [Vector3Tuple, Vector3Tuple, Vector3Tuple];
}

export const HAND_SHAPES = {
  relaxed: {
    curlDegrees: [
      [10, 14, 6],
      [15, 20, 9],
      [20, 25, 11],
      [24, 29, 13],
    ],
    spreadDegrees: -3.5,
    thumbDirections: [
      [0.8, 0.4, 0.4],
      [0.95, 0.3, 0.05],
      [0.95, 0.3, -0.15],
    ],
  },
  open: {
    curlDegrees: [
      [0, 4, 2],
      [2, 6, 3],
      [4, 8, 4],
      [6, 10, 5],
    ],
    spreadDegrees: 1,
    thumbDirections: [
      [0.75, 0.25, 0.6],
      [0.85, 0.2, 0.45],
      [0.9, 0.15, 0.35],
    ],
  },
  offering: {
    curlDegrees: [
      [0, 5, 3],
      [5, 9, 4],
      [10, 13, 6],
      [14, 17, 8],
    ],
    spreadDegrees: -3.5,
    thumbDirections: [
      [0.8, 0.2, 0.55],
      [0.92, 0.1, 0.35],
      [0.95, 0.05, 0.25],
    ],
  },
  flat: {
    curlDegrees: [
      [3, 5, 3],
      [5, 7, 3],
      [6, 8, 4],
      [6, 10, 5],
    ],
    spreadDegrees: -3.5,
    thumbDirections: [
      [0.85, 0.1, 0.47],
      [1, 0, 0.18],
      [1, 0, 0.03],
    ],
  },
  resting: {
    curlDegrees: [
      [22, 30, 14],
      [28, 36, 16],
      [32, 40, 18],
      [34, 42, 20],
    ],
    spreadDegrees: -3.5,
    thumbDirections: [
      [0.85, 0.3, 0.4],
      [1, 0.2, 0.08],
      [1, 0.15, -0.2],
    ],
  },
  cupped: {
    curlDegrees: [
      [18, 22, 10],
      [22, 26, 12],
      [25, 28, 13],
      [27, 30, 14],
    ],
    spreadDegrees: -4,
    thumbDirections: [
      [0.85, 0.3, 0.4],
      [1, 0.25, 0.03],
      [1, 0.3, -0.15],
    ],
  },
  looseFist: {
    curlDegrees: [
      [35, 55, 25],
      [48, 66, 30],
      [56, 72, 32],
      [62, 74, 34],
    ],
    spreadDegrees: -2,
    thumbDirections: [
      [0.75, 0.45, 0.45],
      [0.9, 0.45, 0],
      [0.85, 0.45, -0.3],
    ],
  },
  chinRest: {
    curlDegrees: [
      [32, 58, 28],
      [52, 76, 34],
      [58, 78, 34],
      [66, 80, 36],
    ],
    spreadDegrees: -2,
    thumbDirections: [
      [0.7, 0.6, 0.35],
      [0.8, 0.6, 0.1],
      [0.9, 0.45, 0],
    ],
  },
  fist: {
    curlDegrees: [
      [72, 92, 48],
      [78, 94, 48],
      [82, 94, 48],
      [86, 92, 48],
    ],
    spreadDegrees: -1,
    thumbDirections: [
      [0.7, 0.6, 0.4],
      [0.75, 0.62, -0.15],
      [0.55, 0.35, -0.75],
    ],
  },
  pointing: {
    curlDegrees: [
      [4, 4, 2],
      [64, 88, 42],
      [74, 90, 44],
      [80, 90, 44],
    ],
    spreadDegrees: -1,
    thumbDirections: [
      [0.7, 0.6, 0.35],
      [0.72, 0.6, -0.3],
      [0.6, 0.35, -0.7],
    ],
  },
  thumbUp: {
    curlDegrees: [
      [68, 90, 46],
      [75, 92, 46],
      [80, 92, 46],
      [84, 90, 46],
    ],
    spreadDegrees: -1,
    thumbDirections: [
      [0.55, 0.25, 0.85],
      [0.3, 0.1, 1],
      [0, 0, 1],
    ],
  },
  beckoning: {
    curlDegrees: [
      [20, 32, 16],
      [26, 38, 18],
      [30, 42, 20],
      [34, 44, 22],
    ],
    spreadDegrees: -3.5,
    thumbDirections: [
      [0.75, 0.35, 0.5],
      [0.9, 0.3, 0.25],
      [0.95, 0.3, 0.1],
    ],
  },
  cupGrip: {
    curlDegrees: [
      [55, 70, 40],
      [55, 70, 40],
      [55, 70, 40],
      [55, 70, 40],
    ],
    spreadDegrees: -3,
    thumbDirections: [
      [0.3, 0.9, 0.3],
      [0.12, 1, -0.1],
      [0.55, 0.83, -0.15],
    ],
  },
  phoneGrip: {
    curlDegrees: [
      [25, 35, 18],
      [35, 80, 55],
      [38, 80, 55],
      [42, 80, 55],
    ],
    spreadDegrees: -2,
    thumbDirections: [
      [0.5, 0.6, 0.6],
      [0.8, 0.45, 0.4],
      [0.95, 0.15, 0.15],
    ],
  },
  edgeGrip: {
    curlDegrees: [
      [30, 80, 50],
      [30, 80, 50],
      [30, 80, 50],
      [30, 80, 50],
    ],
    spreadDegrees: -2.5,
    thumbDirections: [
      [0.8, 0.2, 0.55],
      [0.92, 0.08, 0.35],
      [1, 0.05, 0.2],
    ],
  },
  pinch: {
    curlDegrees: [
      [34, 44, 20],
      [42, 54, 26],
      [50, 64, 30],
      [56, 68, 32],
    ],
    spreadDegrees: -3,
    thumbDirections: [
      [0.72, 0.58, 0.35],
      [0.88, 0.46, 0],
      [0.95, 0.3, -0.05],
    ],
  },
} satisfies Record<string, HandShape>;

export type HandShapeName = keyof typeof HAND_SHAPES;
