// npm runs `prepare` when it packs or installs this package, and also after each install within a clone.
// Only a package needs the build: a clone makes it when a command first asks for it.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { relative } from 'node:path';

const { INIT_CWD: calledFrom = '.', npm_command: command } = process.env;
const isWithinClone = !relative(realpathSync('.'), realpathSync(calledFrom)).startsWith('..');

if (command === 'pack' || command === 'publish' || !isWithinClone) {
  // The outer npm's `--global` and `--dry-run` must not reach the install here, nor the build's progress its output.
  const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' };
  const { status } = spawnSync('npm run -s build --prefix .', { shell: true, stdio: [0, 2, 2], env });
  process.exit(status ?? 1);
}
