import type { Auth } from "firebase/auth/web-extension";

import type { FunctionsClient } from "@/core/contracts/functionsClient";

/** An entry point hands these in. */
export type ExtensionServices = { auth: Auth; api: FunctionsClient };
