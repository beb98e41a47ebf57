// Draws the print on flat props. Canvas coordinates are millimetres from the decal's center.
import { CanvasTexture, Mesh, MeshStandardMaterial, PlaneGeometry, SRGBColorSpace } from 'three';

import { createCanvasContext } from '../canvas';

type Context = OffscreenCanvasRenderingContext2D;

const PIXELS_PER_CM = 40;
const PIXELS_PER_MM = PIXELS_PER_CM / 10;
const GOLD_COLOR = '#e2c273';
const INK_COLOR = '#39414b';
const LABEL_COLOR = '#f3eee2';

/** Returns a transparent plane that faces +Z. */
export function createDecal(
  widthCm: number,
  heightCm: number,
  draw: (context: Context) => void,
): Mesh {
  const context = createCanvasContext(widthCm * PIXELS_PER_CM, heightCm * PIXELS_PER_CM);
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.scale(PIXELS_PER_MM, PIXELS_PER_MM);
  context.textAlign = 'center';
  draw(context);
  const map = new CanvasTexture(context.canvas);
  map.colorSpace = SRGBColorSpace;
  const material = new MeshStandardMaterial({ map, transparent: true, roughness: 0.5 });
  return new Mesh(new PlaneGeometry(widthCm, heightCm), material);
}

export function drawPassportCover(context: Context): void {
  const globeRadius = 17;
  context.fillStyle = GOLD_COLOR;
  context.strokeStyle = GOLD_COLOR;
  context.lineWidth = 1.3;
  context.font = 'bold 12px serif';
  context.fillText('PASSPORT', 0, -38, 70);
  for (const meridianRadius of [globeRadius, globeRadius / 2]) {
    context.beginPath();
    context.ellipse(0, -6, meridianRadius, globeRadius, 0, 0, 2 * Math.PI);
    context.stroke();
  }
  for (const parallelY of [-12.5, -0.5]) context.fillRect(-16, parallelY, 32, 1.2);
  context.fillRect(-24, 22, 48, 2);
  context.strokeRect(-7, 40, 14, 8);
}

export function drawCardFace(context: Context): void {
  context.fillStyle = '#5b9be6';
  context.fillRect(-43, -20, 86, 7);
  context.fillStyle = GOLD_COLOR;
  context.fillRect(-33, -8, 13, 10);
  context.fillStyle = LABEL_COLOR;
  context.font = 'bold 6px monospace';
  context.fillText('0000 0000 0000 0000', 0, 13, 70);
  context.fillRect(-33, 18, 30, 2);
}

export function drawTicketFace(context: Context): void {
  context.fillStyle = '#d9722e';
  context.fillRect(-74, -32, 148, 18);
  context.fillStyle = LABEL_COLOR;
  context.font = 'bold 13px sans-serif';
  context.fillText('TICKET', 0, -18);
  context.fillStyle = INK_COLOR;
  const textLineWidths = [70, 52, 62];
  textLineWidths.forEach((width, index) => context.fillRect(-64, -4 + 10 * index, width, 3));
  const barcodeWidths = [3, 1, 2, 1, 3, 2, 1, 3, 1, 2];
  barcodeWidths.forEach((width, index) => context.fillRect(24 + 4.2 * index, -5, width, 28));
}

export function drawNotebookLabel(context: Context): void {
  context.fillStyle = LABEL_COLOR;
  context.roundRect(-40, -21, 80, 42, 4);
  context.fill();
  context.fillStyle = INK_COLOR;
  for (const lineY of [-10, 0, 10]) context.fillRect(-30, lineY, 60, 0.8);
}
