import type { StoredFile } from '../core';

const SIZE = 240;

/** A filled shape on a canvas of 100 by 100: `roundness` 2 is an ellipse, and more is ever squarer. */
type Shape = [
  colour: number,
  x: number,
  y: number,
  halfWidth: number,
  halfHeight: number,
  turn?: number,
  roundness?: number,
];

const GROUNDS = [0xf3ede2, 0xe8eee4, 0xf4e6dd, 0xe5ebee];
const GREENS = [0x3f6b45, 0x5c8a55, 0x2f5a42, 0x7ba05b, 0x4b7f68];
const GLAZES = [0xc4744c, 0x40474d, 0xd9b98c, 0x7d97a3, 0xb5583a, 0xcfc6b8, 0x8a9a7b];

const pick = (colours: number[], variant: number) => colours[variant % colours.length] ?? 0;

function leaves(variant: number, count: number, width: number, length: number, spread: number): Shape[] {
  return Array.from({ length: count }, (_, leaf) => {
    const turn = (leaf / (count - 1) - 0.5) * spread;
    return [
      pick(GREENS, variant + (leaf % 2)),
      50 + Math.sin(turn) * length,
      66 - Math.cos(turn) * length,
      width,
      length,
      turn,
    ];
  });
}

const pot = (variant: number, y: number, size: number): Shape[] => [
  [pick(GLAZES, variant), 50, y, size, size, 0, 5],
  [pick(GLAZES, variant), 50, y - size * 0.8, size * 1.15, size * 0.25, 0, 8],
];

const DRAWINGS = {
  leafy: (variant: number) => [...leaves(variant, 5 + (variant % 3), 7, 22, 2.3), ...pot(variant, 76, 14)],
  spiky: (variant: number) => [...leaves(variant, 5 + (variant % 4), 3, 28, 1.1), ...pot(variant, 76, 14)],
  pot: (variant: number) => pot(variant, 54, 20 + (variant % 3) * 3),
  bottle: (variant: number): Shape[] => [
    [0x40474d, 50, 22, 6, 9, 0, 8],
    [pick(GLAZES, variant), 50, 57, 16, 30, 0, 5],
    [0xfbf8f1, 50, 59, 12, 14, 0, 10],
    [pick(GREENS, variant), 50, 59, 4, 9, 0.6],
  ],
  bag: (variant: number): Shape[] => [
    [pick(GLAZES, variant), 50, 52, 25, 33, 0, 9],
    [0xfbf8f1, 50, 55, 15, 15],
    [pick(GREENS, variant), 50, 55, 5, 10, 0.6],
  ],
};

export type Motif = keyof typeof DRAWINGS;

function paint(pixels: Buffer, [colour, x, y, halfWidth, halfHeight, turn = 0, roundness = 2]: Shape): void {
  const [scale, cos, sin] = [SIZE / 100, Math.cos(turn), Math.sin(turn)];
  const reach = Math.hypot(halfWidth, halfHeight);
  const from = (centre: number) => Math.max(0, Math.floor((centre - reach) * scale));
  const to = (centre: number) => Math.min(SIZE, Math.ceil((centre + reach) * scale));
  const [left, right, bottom] = [from(x), to(x), to(y)];

  for (let row = from(y); row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const dx = column / scale - x;
      const dy = row / scale - y;
      const across = Math.abs(dx * cos + dy * sin) / halfWidth;
      const along = Math.abs(dy * cos - dx * sin) / halfHeight;
      const isInside =
        across + along < 1 || (across < 1 && along < 1 && across ** roundness + along ** roundness < 1);
      if (isInside) pixels.writeUIntBE(colour, (row * SIZE + column) * 3, 3);
    }
  }
}

/** A flat drawing, in colours that differ from one `variant` to the next. */
export async function drawPicture(motif: Motif, variant: number): Promise<StoredFile> {
  const { default: sharp } = await import('sharp');
  const pixels = Buffer.alloc(SIZE * SIZE * 3, pick(GROUNDS, variant).toString(16), 'hex');
  for (const shape of DRAWINGS[motif](variant)) paint(pixels, shape);
  const picture = sharp(pixels, { raw: { width: SIZE, height: SIZE, channels: 3 } });
  return { mimeType: 'image/webp', bytes: await picture.blur(0.7).webp({ effort: 0 }).toBuffer() };
}
