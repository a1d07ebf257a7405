import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator } from "firebase/functions";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/app/App";
import { createFunctionsClient } from "@/core/contracts/functionsClient";
import type { AppServices } from "@/src/services/AppServices";
import { createFirebaseClients } from "@/src/services/firebase/firebaseClients";

import { StandInNotice } from "./chat/StandInNotice";
import { FIREBASE_OPTIONS, getPorts } from "./environment";
import { createLocalMediaStore } from "./media/localMediaStore";
import { createLocalSubscriptions } from "./subscriptions/localSubscriptions";

const bundlerHost = Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${bundlerHost}`);
const ports = getPorts(Number(port));

const { auth, functions } = createFirebaseClients(FIREBASE_OPTIONS);
connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
connectFunctionsEmulator(functions, hostname, ports.functions);

const api = createFunctionsClient(functions);
const services: AppServices = {
  auth,
  api,
  mediaStore: createLocalMediaStore(),
  subscriptions: createLocalSubscriptions(auth, api),
  ChatNotice: StandInNotice,
};

registerRootComponent(() => createElement(App, { services }));
