import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { precompress, ROOT, type Part } from './part';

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
    precompress(outDir);
  },
};
