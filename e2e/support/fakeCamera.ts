import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import bwipjs from 'bwip-js';
import sharp from 'sharp';
import { launchOptions } from './chromium';

const [WIDTH, HEIGHT] = [640, 480];

/** How to launch a Chromium whose camera, always allowed, plays the video in `file`. */
export function withCamera(file: string) {
  const flags = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ];
  return { ...launchOptions, args: [...launchOptions.args, ...flags] };
}

/** Writes a video of one still barcode. `symbology` is bwip-js's name for it, such as `ean13`. */
export async function filmBarcode(file: string, symbology: string, code: string): Promise<void> {
  const barcode = await bwipjs.toBuffer({
    bcid: symbology,
    text: code,
    scale: 3,
    padding: 20,
    backgroundcolor: 'FFFFFF',
  });
  const brightness = await sharp(barcode)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white', withoutEnlargement: true })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, Buffer.concat([header, brightness, noColour]));
}
