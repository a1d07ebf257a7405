import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type PropsWithChildren, type ReactElement } from "react";

function createQueryClient(): QueryClient {
  // "always": queries read local storage too, and a request made offline should fail at once.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
  });
}

/** The cache lives as long as the provider, which is mounted once per account. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
