import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";

import type { ExtensionServices } from "./ExtensionServices";
import { Popup } from "./Popup";
import { getSourcePage } from "./sourcePage";

export async function mountPopup(services: ExtensionServices): Promise<void> {
  const [page] = await Promise.all([getSourcePage(), services.auth.authStateReady()]);
  // "always": a request made offline should fail at once, since the popup will not stay open.
  const requestOptions = { networkMode: "always", retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });

  createRoot(document.body.appendChild(document.createElement("main"))).render(
    <QueryClientProvider client={queryClient}>
      <Popup services={services} page={page} />
    </QueryClientProvider>,
  );
}
