import { copyFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { palettes, type Palette } from '@support/domain';
import { precompress, ROOT, type Part } from './part';

/** All that a shop's page loads, the launcher and the chat together, gzipped. */
const BUDGET_BYTES = 30_000;

const SOURCE = join(ROOT, 'widget/src');
const MINIFIED = {
  bundle: true,
  minify: true,
  target: ['es2020', 'safari16'],
  legalComments: 'none' as const,
};

function variablesOf(palette: Palette): string {
  const variables = Object.entries(palette).map(([name, color]) => `--${name}: ${color};`);
  return `:root, :host { ${variables.join('')} }`;
}

/** Answers `@import 'palette'` with the shared colours as variables. */
const palette: Plugin = {
  name: 'palette',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^palette$/ }, ({ path }) => ({ path, namespace: 'palette' }));
    onLoad({ filter: /./, namespace: 'palette' }, () => ({
      loader: 'css',
      contents: `${variablesOf(palettes.light)} @media (prefers-color-scheme: dark) { ${variablesOf(palettes.dark)} }`,
    }));
  },
};

const cssAsText: Plugin = {
  name: 'cssAsText',
  setup({ onLoad }) {
    onLoad({ filter: /\.css$/ }, async ({ path }) => {
      const { outputFiles } = await build({
        ...MINIFIED,
        entryPoints: [path],
        plugins: [palette],
        write: false,
      });
      return { loader: 'text', contents: outputFiles[0]?.text };
    });
  },
};

function checkBudget(outdir: string): void {
  const gzipped = readdirSync(outdir).filter((name) => name.endsWith('.gz'));
  const bytes = gzipped.reduce((sum, name) => sum + statSync(join(outdir, name)).size, 0);
  if (bytes > BUDGET_BYTES)
    throw new Error(`The web chat is ${bytes} bytes gzipped; its budget is ${BUDGET_BYTES}.`);
}

export const widget: Part = {
  name: 'widget',
  description: 'the web chat',
  inputs: ['widget/src'],
  async build(outdir) {
    const common = { ...MINIFIED, absWorkingDir: SOURCE, outdir };
    await build({ ...common, entryPoints: { chat: 'main.tsx', embed: 'embed.ts' }, plugins: [cssAsText] });
    await build({ ...common, entryPoints: ['chat.css'], plugins: [palette] });
    copyFileSync(join(SOURCE, 'chat.html'), join(outdir, 'chat.html'));
    precompress(outdir);
    checkBudget(outdir);
  },
};
