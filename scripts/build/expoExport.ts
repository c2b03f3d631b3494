import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { ROOT } from './part';

interface Options {
  flags?: string[];
  env?: NodeJS.ProcessEnv;
}

export function expoExport(platforms: string[], outDir: string, { flags = [], env }: Options): void {
  const expo = join(ROOT, 'node_modules/expo/bin/cli');
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync(process.execPath, [expo, 'export', ...targets, '--output-dir', outDir, ...flags], {
    cwd: join(ROOT, 'app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
