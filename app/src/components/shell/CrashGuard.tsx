import type { ReactNode } from 'react';
import { ErrorBoundary as Boundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../ui';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon="bandage-outline"
      title="This screen stopped working"
      hint="Your drafts are safe."
      action={{ label: 'Reload', onPress: () => resetErrorBoundary() }}
    />
  );
}

export function CrashGuard({ onReload, children }: { onReload?(): void; children: ReactNode }) {
  return (
    <Boundary FallbackComponent={Crashed} onReset={onReload}>
      {children}
    </Boundary>
  );
}
