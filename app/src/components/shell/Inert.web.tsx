import type { ReactNode } from 'react';

/** A covered screen stays laid out, to keep its scroll position, but takes no focus and is not drawn. */
export function Inert({ isInert, children }: { isInert: boolean; children: ReactNode }) {
  return (
    <div inert={isInert} style={{ ...FILL, visibility: isInert ? 'hidden' : undefined }}>
      {children}
    </div>
  );
}

const FILL = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 } as const;
