import type { ReactNode } from 'react';

/** Keeps a covered screen out of reach. On a phone the navigator already does. */
export function Inert({ children }: { isInert: boolean; children: ReactNode }) {
  return children;
}
