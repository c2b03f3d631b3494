import { StartupError } from './startupError';

/** Runs a program's work. A fault that the operator can mend ends it with one line, any other with its stack. */
export async function reportFailure(work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Drains the server on SIGINT or SIGTERM. */
export function stopOnSignal(server: { close(): Promise<void> }): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
}
