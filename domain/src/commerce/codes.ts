import { string } from 'yup';
import { plainDigits } from './digits';

export const MAX_CODE_LENGTH = 256;

/** The form in which SKUs are compared. */
export const skuKey = (sku: string): string => sku.trim().toUpperCase();

/** The form in which barcodes are compared. Some cameras read a UPC-A as an EAN-13 with a leading zero. */
export function barcodeKey(barcode: string): string {
  const key = skuKey(barcode);
  return /^\d{12}$/.test(key) ? `0${key}` : key;
}

const MANUAL_RULE = 'A code is 4 to 32 digits or letters';

/** The scanner's manual field. What the camera reads may be any printable text. */
export const manualCode = string()
  .transform((typed: string) => plainDigits(typed).trim())
  .required(MANUAL_RULE)
  .matches(/^[\p{L}\d]{4,32}$/u, MANUAL_RULE);

/** A code must be out of the camera's sight for this long before it counts again. */
const OUT_OF_SIGHT_MS = 2000;

/** A camera reports a code with every frame. The returned function says which reports are new scans. */
export function createScanFilter(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    const key = barcodeKey(code);
    const isNew = now - (lastSeen.get(key) ?? -Infinity) >= OUT_OF_SIGHT_MS;
    lastSeen.set(key, now);
    return isNew;
  };
}
