const LOCAL_HOST = /^(localhost|[\d.]+|[\w-]+\.local)(:\d+)?(\/|$)/;

/** The origin that a typed or pasted address means. With no scheme it is HTTPS, but for a local machine. */
export function originOf(typed: string): string | null {
  const address = typed.normalize('NFKC').trim().toLowerCase();
  const scheme = address.includes('://') ? '' : LOCAL_HOST.test(address) ? 'http://' : 'https://';
  return (
    /^https?:\/\/([\p{L}\p{N}.-]+|\[[\da-f:]+\])(:\d{1,5})?(?=[/?#]|$)/u.exec(scheme + address)?.[0] ?? null
  );
}
