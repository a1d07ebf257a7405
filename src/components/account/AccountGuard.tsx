import type { PropsWithChildren, ReactNode } from "react";

export function AccountGuard({ children }: PropsWithChildren): ReactNode {
  return children;
}
