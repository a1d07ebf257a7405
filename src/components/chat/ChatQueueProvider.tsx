import type { PropsWithChildren, ReactNode } from "react";

export function ChatQueueProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
