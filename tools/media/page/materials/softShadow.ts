// Replaces the variance shadow map lookup of every three.js material.
import { ShaderChunk } from 'three';

import { replaceSource } from './shaderPatch';

/** The distance between the near and far planes of every shadow camera. */
export const SHADOW_DEPTH_RANGE_CM = 600;

const SOFT_SHADOW_GLSL = /* glsl */ `
  vec2 fetchDepthDistribution(sampler2D shadowMap, ivec2 texel) {
    return unpackRGBATo2Half(texelFetch(shadowMap, texel, 0));
  }

  // Each value is packed into two bytes. The sampler's linear filter rounds each byte separately,
  // which causes stair-steps and speckles, so the values are interpolated after unpacking.
  vec2 sampleDepthDistribution(sampler2D shadowMap, vec2 mapSize, vec2 uv) {
    vec2 point = clamp(uv * mapSize - 0.5, vec2(0.0), mapSize - 2.0);
    ivec2 texel = ivec2(point);
    vec2 weight = fract(point);
    vec2 bottomLeft = fetchDepthDistribution(shadowMap, texel);
    vec2 bottomRight = fetchDepthDistribution(shadowMap, texel + ivec2(1, 0));
    vec2 topLeft = fetchDepthDistribution(shadowMap, texel + ivec2(0, 1));
    vec2 topRight = fetchDepthDistribution(shadowMap, texel + ivec2(1, 1));
    return mix(mix(bottomLeft, bottomRight, weight.x), mix(topLeft, topRight, weight.x), weight.y);
  }

  // Chebyshev's inequality. The minimum deviation keeps a surface from shadowing itself.
  float computeSoftShadow(sampler2D shadowMap, vec2 mapSize, vec3 coordinates) {
    const float MIN_DEVIATION_CM = 1.0;
    const float DEPTH_RANGE_CM = float(${SHADOW_DEPTH_RANGE_CM});
    vec2 distributionCm = sampleDepthDistribution(shadowMap, mapSize, coordinates.xy) * DEPTH_RANGE_CM;
    float occluderDistanceCm = max(0.0, coordinates.z * DEPTH_RANGE_CM - distributionCm.x);
    float variance = pow2(distributionCm.y) + pow2(MIN_DEVIATION_CM);
    return smoothstep(0.2, 1.0, variance / (variance + pow2(occluderDistanceCm)));
  }`;

export function patchShadowLookup(): void {
  const source = replaceSource(
    ShaderChunk.shadowmap_pars_fragment,
    'float getShadow(',
    `${SOFT_SHADOW_GLSL}\nfloat getShadow(`,
  );
  ShaderChunk.shadowmap_pars_fragment = replaceSource(
    source,
    'VSMShadow( shadowMap, shadowCoord.xy, shadowCoord.z )',
    'computeSoftShadow(shadowMap, shadowMapSize, shadowCoord.xyz)',
  );
}
