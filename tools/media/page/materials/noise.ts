/** Defines computeNoise(point): value noise in [0, 1], with one lattice cell per unit. */
export const NOISE_GLSL = /* glsl */ `
  float hashCell(vec2 cell) {
    vec2 scrambled = 50.0 * fract(cell * RECIPROCAL_PI + vec2(0.71, 0.113));
    return fract(scrambled.x * scrambled.y * (scrambled.x + scrambled.y));
  }

  float computeNoise(vec2 point) {
    vec2 cell = floor(point);
    vec2 weight = smoothstep(0.0, 1.0, fract(point));
    float bottom = mix(hashCell(cell), hashCell(cell + vec2(1.0, 0.0)), weight.x);
    float top = mix(hashCell(cell + vec2(0.0, 1.0)), hashCell(cell + vec2(1.0, 1.0)), weight.x);
    return mix(bottom, top, weight.y);
  }`;
