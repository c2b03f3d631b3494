import { StartupError } from './startupError';

/** Starts a server for the life of the process, and drains it on SIGINT or SIGTERM. */
export async function runUntilStopped(start: () => Promise<{ close(): Promise<void> }>): Promise<void> {
  try {
    const server = await start();
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
