import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { precompress, ROOT, type Part } from './part';

const WEIGHTS = { 400: '400Regular', 600: '600SemiBold' };

export const pages: Part = {
  name: 'pages',
  description: 'the fonts of the hosted pages',
  inputs: [],
  build(outDir) {
    const { resolve } = createRequire(join(ROOT, 'app/'));
    for (const [weight, name] of Object.entries(WEIGHTS)) {
      const font = resolve(`@expo-google-fonts/lexend/${name}/Lexend_${name}.ttf`);
      copyFileSync(font, join(outDir, `lexend-${weight}.ttf`));
    }
    precompress(outDir);
  },
};
