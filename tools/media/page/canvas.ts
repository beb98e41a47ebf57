export function createCanvasContext(
  widthPixels: number,
  heightPixels: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(widthPixels, heightPixels).getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D context of ${widthPixels}x${heightPixels}`);
  return context;
}
