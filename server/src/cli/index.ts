import { parseArgs } from 'node:util';
import { readConfig, type Config } from '../config';
import { StartupError } from '../startupError';

const HELP = `Usage: support-workspace [command]

Commands
  serve                   Serve the API, the web workspace and the web chat (the default)
  backup FILE             Write the database, its files and the key to FILE, also while serving
  restore FILE [--force]  Put a backup in place. With --force, SQLite data that is there is moved aside
  reset-password EMAIL    Give a user a new password, and end their sign-ins

Settings, from the environment
  PORT, HOST              Where to listen (4000, 127.0.0.1)
  PUBLIC_URL              The address that people use, for links
  DATA_DIR                The folder for the database and the key (your own data folder)
  DATABASE_URL            Use PostgreSQL in place of SQLite

docs/running.md lists the other settings.`;

interface Command {
  /** The name of the one argument that it needs, if any. */
  needs?: string;
  run(config: Config, argument: string, isForced: boolean): Promise<unknown>;
}

/** Each loads its own code, so that serving starts no slower for the others. */
const COMMANDS = new Map<string, Command>([
  ['serve', { run: async (config) => (await import('./serve')).serve(config) }],
  ['backup', { needs: 'FILE', run: async (config, file) => (await import('./backup')).backUp(config, file) }],
  ['restore', { needs: 'FILE', run: async (...given) => (await import('./backup')).restore(...given) }],
  [
    'reset-password',
    {
      needs: 'EMAIL',
      run: async (config, email) => (await import('./resetPassword')).resetPassword(config, email),
    },
  ],
]);

const misuse = (problem: string) => new StartupError(`${problem}. See support-workspace --help.`);

export async function runCli(args: string[], env: NodeJS.ProcessEnv): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    strict: false,
    options: { help: { type: 'boolean', short: 'h' }, force: { type: 'boolean' } },
  });
  const { help, force, ...unknown } = values;
  if (help) return console.log(HELP);
  for (const option of Object.keys(unknown)) throw misuse(`There is no option “${option}”`);

  const [name = 'serve', ...given] = positionals;
  const command = COMMANDS.get(name);
  if (!command) throw misuse(`There is no command “${name}”`);
  if (given.length !== (command.needs ? 1 : 0))
    throw misuse(`${name} takes ${command.needs ?? 'no argument'}`);
  await command.run(readConfig(env), given[0] ?? '', force === true);
}
