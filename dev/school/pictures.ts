import { PNG } from 'pngjs';

type Rgb = readonly [number, number, number];
/** Left, top, width and height as shares of the picture, then the colour. */
type Patch = readonly [number, number, number, number, Rgb];

const written = (left: number, top: number, step: number, ink: Rgb, lengths: number[]) =>
  lengths.map((length, line): Patch => [left, top + line * step, length, step / 4, ink]);

function paint(width: number, height: number, patches: Patch[]): Buffer {
  const picture = new PNG({ width, height });
  for (const [left, top, across, down, colour] of patches) {
    const pixel = Buffer.from([...colour, 255]);
    for (let y = Math.round(top * height); y < (top + down) * height; y++) {
      picture.data.fill(
        pixel,
        4 * (y * width + Math.round(left * width)),
        4 * (y * width + Math.round((left + across) * width)),
      );
    }
  }
  return PNG.sync.write(picture, { filterType: 2 });
}

/** A PNG of a classroom's board. Each `variant` has different bytes. */
export const boardPicture = (variant = 0, width = 640, height = 480): Buffer =>
  paint(width, height, [
    [0, 0, 1, 1, [232, 226, 208]],
    [0, 0.85, 1, 0.15, [150, 120, variant % 256]],
    [0.08, 0.1, 0.84, 0.62, [120, 84, 48]],
    [0.1, 0.13, 0.8, 0.56, [28, 74, 54]],
    ...written(0.15, 0.2, 0.09, [240, 240, 235], [0.35, 0.62, 0.5, 0.66, 0.28]),
  ]);

/** A PNG shaped like a banking app's transfer slip. */
export const slipPicture = (variant = 0): Buffer =>
  paint(480, 800, [
    [0, 0, 1, 1, [246, 248, 250]],
    [0, 0, 1, 0.16, [0, 140, 140]],
    [0.25, 0.22, 0.5, 0.04, [20, 30, variant % 256]],
    ...written(0.08, 0.36, 0.08, [160, 168, 176], [0.25, 0.3, 0.2, 0.28, 0.22, 0.3]),
    ...written(0.55, 0.36, 0.08, [50, 60, 70], [0.37, 0.3, 0.35, 0.2, 0.33, 0.26]),
  ]);
