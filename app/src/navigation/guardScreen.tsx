import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CrashGuard } from '../components/shell/CrashGuard';
import { Inert } from '../components/shell/Inert';

function GuardedScreen({ children }: { children: ReactNode }) {
  const queries = useQueryClient();
  return (
    <Inert isInert={!useIsFocused()}>
      {/* What was cached may be what the screen could not draw. */}
      <CrashGuard onReload={() => void queries.resetQueries({ type: 'inactive' })}>{children}</CrashGuard>
    </Inert>
  );
}

export const guardScreen = ({ children }: { children: ReactNode }) => (
  <GuardedScreen>{children}</GuardedScreen>
);
