/** Chromium arguments for each CPU implementation of WebGL. */
export const CHROMIUM_ARGUMENTS_BY_RASTERIZER = {
  // Bundled with Chromium on every platform.
  swiftshader: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  // Mesa's rasterizer, on Linux. Chromium's blocklist rejects software drivers.
  llvmpipe: ['--use-gl=angle', '--use-angle=gl-egl', '--ignore-gpu-blocklist'],
};

export type Rasterizer = keyof typeof CHROMIUM_ARGUMENTS_BY_RASTERIZER;

export const RASTERIZER_NAMES = Object.keys(CHROMIUM_ARGUMENTS_BY_RASTERIZER);

export function isRasterizer(name: string): name is Rasterizer {
  return RASTERIZER_NAMES.includes(name);
}
