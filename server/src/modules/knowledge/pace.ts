import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 4;

/** For a long computation. Await the result between steps, and other requests get their turn every few milliseconds. */
export function pace(): () => Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() < sliceEnd) return;
    await nextTurn();
    sliceEnd = performance.now() + SLICE_MS;
  };
}
