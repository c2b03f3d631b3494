import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT, type Part } from './part';

export const server: Part = {
  name: 'server',
  description: 'the server',
  inputs: ['server/src'],
  async build(outdir) {
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['server/src/main.ts'],
      alias: { '@support/domain': './domain/src/index.ts' },
      packages: 'external',
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      outdir,
    });
    cpSync(join(ROOT, 'server/src/pages/templates'), join(outdir, 'templates'), { recursive: true });
  },
};
