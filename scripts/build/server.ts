import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT, type Part } from './part';

export const server: Part = {
  name: 'server',
  description: 'the server',
  inputs: ['server/src'],
  async build(outdir) {
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['server/src/main.ts'],
      // The rest are bundled: they come as hundreds of small files, which Node is slow to load.
      external: Object.keys(manifest.dependencies),
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      outdir,
    });
    cpSync(join(ROOT, 'server/src/pages/templates'), join(outdir, 'templates'), { recursive: true });
  },
};
