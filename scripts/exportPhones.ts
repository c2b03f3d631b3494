/** Bundles the app for iOS and Android, which catches imports that only the web accepts, and prints the sizes. */
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expoExport } from './build/expoExport';
import { ROOT } from './build/part';

const outDir = join(ROOT, 'dist/phones');
// Hermes has no compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

// With source maps the debug tables stay out of the bytecode, as in an Android release build.
expoExport(['ios', 'android'], outDir, { flags: [hasCompiler ? '--source-maps' : '--no-bytecode'] });

for (const platform of ['ios', 'android']) {
  const folder = join(outDir, '_expo/static/js', platform);
  const bundles = readdirSync(folder).filter((file) => !file.endsWith('.map'));
  const bytes = bundles.reduce((total, file) => total + statSync(join(folder, file)).size, 0);
  console.log(
    `${platform}: ${(bytes / 1e6).toFixed(2)} MB of ${hasCompiler ? 'Hermes bytecode' : 'JavaScript'}`,
  );
}
