export function knownServerAddress(): string | null {
  return location.origin;
}
