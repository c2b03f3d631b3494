import type { StoredFile } from './files';

export interface Photo extends StoredFile {
  width: number;
  height: number;
}

const MAX_PIXELS = 120_000_000;

/**
 * `bytes` as an upright WebP that fits `maxEdge`, with no location or other metadata.
 * Undefined when they are not a JPEG, PNG, WebP, GIF, TIFF or AVIF picture.
 */
export async function renderPhoto(bytes: Buffer, maxEdge: number): Promise<Photo | undefined> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // An SVG is a program to run, not pixels to decode.
  sharp.block({ operation: ['VipsForeignLoadSvg'] });
  try {
    const { data, info } = await sharp(bytes, { limitInputPixels: MAX_PIXELS })
      .autoOrient()
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 82, effort: 2 })
      .toBuffer({ resolveWithObject: true });
    return { mimeType: 'image/webp', bytes: data, width: info.width, height: info.height };
  } catch {
    return undefined;
  }
}
