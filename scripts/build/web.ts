import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { precompress, ROOT, type Part } from './part';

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
    const expo = join(ROOT, 'node_modules/expo/bin/cli');
    execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', outDir], {
      cwd: join(ROOT, 'app'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    copyBarcodeDecoder(outDir);
    precompress(outDir);
  },
};
