import type { PropsWithChildren, ReactNode } from "react";

/** On phones an active gesture already cancels the press under it, so only the web needs a guard. */
export function DragClickGuard({ children }: PropsWithChildren): ReactNode {
  return children;
}
