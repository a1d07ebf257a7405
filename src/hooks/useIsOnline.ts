import { createContext, use } from "react";

export const IsOnlineContext = createContext(true);

export function useIsOnline(): boolean {
  return use(IsOnlineContext);
}
