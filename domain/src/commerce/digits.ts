/** The zeros of the Arabic, Persian, Devanagari, Bengali and Thai keypads. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

/** `typed` with full-width characters and other scripts' digits as ASCII. */
export function plainDigits(typed: string): string {
  return typed.normalize('NFKC').replace(/[\u0660-\u0e59]/g, (character) => {
    const point = character.charCodeAt(0);
    const zero = ZEROS.find((candidate) => point >= candidate && point <= candidate + 9);
    return zero === undefined ? character : String(point - zero);
  });
}
