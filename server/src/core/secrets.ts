import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';

export const KEY_FILE = 'secret.key';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are long and random, so a fast hash is enough to keep the stored ones useless. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

export interface Secrets {
  /** A keyed hash, for text that may hold a password. */
  digest(...parts: (string | Buffer)[]): string;
  seal(plain: string): string;
  unseal(sealed: string): string;
}

function masterKey({ secretKey, dataDir }: Config): string {
  if (secretKey) return secretKey;
  if (dataDir === null) return newToken();
  const file = join(dataDir, KEY_FILE);
  if (!existsSync(file)) writeFileSync(file, newToken(), { mode: 0o600, flag: 'wx', flush: true });
  return readFileSync(file, 'utf8').trim();
}

export function loadSecrets(config: Config): Secrets {
  const master = masterKey(config);
  const keyFor = (use: string) => Buffer.from(hkdfSync('sha256', master, '', use, 32));
  const digestKey = keyFor('digest');
  const sealKey = keyFor('seal');

  return {
    digest: (...parts) =>
      parts.reduce((hmac, part) => hmac.update(part), createHmac('sha256', digestKey)).digest('base64url'),
    seal(plain) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', sealKey, nonce);
      const encrypted = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), encrypted]).toString('base64url');
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv('aes-256-gcm', sealKey, bytes.subarray(0, 12));
      decipher.setAuthTag(bytes.subarray(12, 28));
      return Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString();
    },
  };
}
