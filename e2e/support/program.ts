import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

const ROOT = resolve(import.meta.dirname, '../..');

export interface Program {
  url: string;
  child: ChildProcess;
  /** Everything that it has printed. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts Node with `args` on a free port, and waits until it prints its address. */
export async function startProgram(args: string[], env: NodeJS.ProcessEnv = {}): Promise<Program> {
  const child = spawn(process.execPath, args, { cwd: ROOT, env: { ...process.env, PORT: '0', ...env } });
  const closed = once(child, 'close');
  let output = '';

  const url = await new Promise<string>((resolveUrl, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk.toString();
      const address = /is running at (\S+)/.exec(output)?.[1];
      if (address) resolveUrl(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void closed.then(() => reject(new Error(output)));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await closed;
  }
  return { url, child, output: () => output, stop };
}

export const startStandIn = (env?: NodeJS.ProcessEnv) =>
  startProgram(['--import', 'tsx', 'server/src/stand-in/main.ts'], env);

/** The built server, as `npm start` runs it. */
export const startProduct = (env: NodeJS.ProcessEnv & { DATA_DIR: string }) =>
  startProgram([resolve(ROOT, process.env.ASSETS_DIR ?? 'dist', 'server/main.js')], env);
