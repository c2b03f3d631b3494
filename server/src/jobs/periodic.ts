import type { Runtime } from '../core';

/** Runs `chore` now and then every `everyMs`. Every server does, so it must be safe to run twice. */
export function periodically(everyMs: number, chore: (runtime: Runtime) => Promise<unknown>) {
  return (runtime: Runtime): (() => Promise<void>) => {
    const attempt = () =>
      chore(runtime).catch((err: unknown) => runtime.services.log.error({ err }, 'A chore failed'));
    let latest = attempt();
    const timer = setInterval(() => {
      latest = latest.then(attempt);
    }, everyMs);
    return async () => {
      clearInterval(timer);
      await latest;
    };
  };
}
