import type { StoredFile } from './files';

export interface Photo extends StoredFile {
  width: number;
  height: number;
}

const MAX_PIXELS = 120_000_000;
const COMMON_FORMATS = ['jpeg', 'png', 'gif'] as const;

/**
 * `bytes` as an upright picture that fits `maxEdge`, with no location or other metadata. It is a WebP,
 * unless `keepsFormat` and every browser and mail program shows the format that it came in.
 * Undefined when they are not a JPEG, PNG, WebP, GIF, TIFF or AVIF picture.
 */
export async function renderPhoto(
  bytes: Buffer,
  maxEdge: number,
  { keepsFormat = false } = {},
): Promise<Photo | undefined> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // An SVG is a program to run, not pixels to decode.
  sharp.block({ operation: ['VipsForeignLoadSvg'] });
  try {
    const picture = sharp(bytes, { limitInputPixels: MAX_PIXELS });
    const original = (await picture.metadata()).format;
    const format = (keepsFormat && COMMON_FORMATS.find((common) => common === original)) || 'webp';
    const { data, info } = await picture
      .autoOrient()
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .toFormat(format, format === 'webp' ? { effort: 2 } : {})
      .toBuffer({ resolveWithObject: true });
    return { mimeType: `image/${format}`, bytes: data, width: info.width, height: info.height };
  } catch {
    return undefined;
  }
}
