import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

export const ROOT = resolve(import.meta.dirname, '../..');

/** One folder of the build. */
export interface Part {
  name: string;
  description: string;
  /** Files and folders, from the root, that it is made from. */
  inputs: string[];
  build(outDir: string): Promise<void> | void;
}

function filesIn(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function fingerprint({ inputs }: Part): string {
  const files = [...inputs, 'domain/src', 'scripts/build', 'package-lock.json'].flatMap((input) =>
    filesIn(join(ROOT, input)),
  );
  const hash = createHash('sha256');
  for (const file of files.filter((name) => !name.includes('.test.')))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

export async function buildIfStale(part: Part, distDir: string): Promise<void> {
  const outDir = join(distDir, part.name);
  const stamp = `${outDir}.stamp`;
  const current = fingerprint(part);
  if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  console.log(`Building ${part.description}`);
  for (const path of [stamp, outDir]) rmSync(path, { recursive: true, force: true });
  mkdirSync(outDir, { recursive: true });
  await part.build(outDir);
  writeFileSync(stamp, current);
}

/** Writes a .gz and a .br beside each text or font file, for the server to send as they are. */
export function precompress(dir: string): void {
  for (const file of filesIn(dir).filter((name) => /\.(js|css|html|ttf|wasm)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}
