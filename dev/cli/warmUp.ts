import { setTimeout as sleep } from "node:timers/promises";

import { FIREBASE_OPTIONS, type Ports } from "@/dev/environment";
import { createStandInServices } from "@/dev/serverServices";
import { createFunctions } from "@/functions/createFunctions";

const RETRY_INTERVAL_MS = 500;

/** The emulator starts a function's process on its first call. A signed-out call is enough. */
export async function warmUpFunctions(ports: Ports): Promise<void> {
  const baseUrl = `http://127.0.0.1:${ports.functions}/${FIREBASE_OPTIONS.projectId}/us-central1`;
  for (const name of Object.keys(createFunctions(createStandInServices()))) {
    const response = await fetch(`${baseUrl}/${name}`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ data: null }),
    });
    await response.text();
  }
}

async function fetchWhenListening(url: string): Promise<Response> {
  for (;;) {
    try {
      return await fetch(url, { headers: { Accept: "text/html" } });
    } catch {
      await sleep(RETRY_INTERVAL_MS);
    }
  }
}

/** Resolves once Metro has built the web bundle, so that the printed address opens at once. */
export async function warmUpWebBundle(appUrl: string): Promise<void> {
  const html = await (await fetchWhenListening(appUrl)).text();
  for (const [, scriptPath] of html.matchAll(/<script src="([^"]+)"/g)) {
    const response = await fetch(new URL(scriptPath, appUrl));
    if (!response.ok) throw new Error(`Metro answered HTTP ${response.status} for ${scriptPath}`);
    await response.arrayBuffer();
  }
}
