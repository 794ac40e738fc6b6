import sharp from 'sharp';
import { LAMP_SVG } from '../../src/assets/lampArtwork';
import { COLORS_BY_SCHEME } from '../../src/theme/colors';

export const ICON_BACKGROUND = COLORS_BY_SCHEME.light.brand;

type Box = { x: number; y: number; width: number; height: number };

/** SVG elements on a canvas that is measured in dp. */
type Drawing = { width: number; height: number; elements: string[] };

export function drawRectangle({ x, y, width, height }: Box, cornerRadius: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${color}"/>`;
}

export function drawLamp(x: number, y: number, size: number): string {
  return LAMP_SVG.replace('<svg ', `<svg x="${x}" y="${y}" width="${size}" height="${size}" `);
}

/** Centres the lamp on a square canvas, over `backgroundElements`. */
export function drawCenteredLamp(
  canvasSize: number,
  lampSize: number,
  backgroundElements: string[] = [],
): Drawing {
  const offset = (canvasSize - lampSize) / 2;
  return {
    width: canvasSize,
    height: canvasSize,
    elements: [...backgroundElements, drawLamp(offset, offset, lampSize)],
  };
}

export function rasterizeDrawing({ width, height, elements }: Drawing, pixelsPerDp: number) {
  const size = `width="${width * pixelsPerDp}" height="${height * pixelsPerDp}" viewBox="0 0 ${width} ${height}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements.join('')}</svg>`)).png(
    {
      compressionLevel: 9,
    },
  );
}
