import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expoExport } from './expoExport';
import { precompress, type Part } from './part';

/** Expo calls this experimental, so it is on only for the build that the browser tests run. */
const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

/** The scanner asks for its decoder by the hash that its script was built for. */
function copyBarcodeDecoder(outDir: string): void {
  const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
  writeFileSync(join(outDir, `zxing_reader.${createHash('sha256').update(wasm).digest('hex')}.wasm`), wasm);
}

export const web: Part = {
  name: 'web',
  description: 'the web workspace (about a minute the first time)',
  inputs: ['app/src', 'app/public', 'app/assets', 'app/app.json', 'app/index.ts'],
  build(outDir) {
    expoExport(['web'], outDir, { env: TREE_SHAKING });
    copyBarcodeDecoder(outDir);
    precompress(outDir);
  },
};
