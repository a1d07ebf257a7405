import { connectAuthEmulator } from "firebase/auth/web-extension";
import { connectFunctionsEmulator } from "firebase/functions";

import { createFunctionsClient } from "@/core/contracts/functionsClient";
import { FIREBASE_OPTIONS, getPorts } from "@/dev/environment";
import { createFirebaseClients } from "@/extension/firebaseClients";
import { mountPopup } from "@/extension/popup/mountPopup";

const ports = getPorts(Number(process.env.APP_PORT));

const { auth, functions } = createFirebaseClients(FIREBASE_OPTIONS);
connectAuthEmulator(auth, `http://127.0.0.1:${ports.auth}`, { disableWarnings: true });
connectFunctionsEmulator(functions, "127.0.0.1", ports.functions);

void mountPopup({ auth, api: createFunctionsClient(functions) });
