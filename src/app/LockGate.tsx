import type { ReactNode } from 'react';

type LockGateProps = { children: ReactNode };

export function LockGate({ children }: LockGateProps) {
  return children;
}
