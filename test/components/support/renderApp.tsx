import { randomUUID } from "node:crypto";

import { act, render } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "@/app/App";
import { AppError } from "@/core/errors";
import { deriveProfileId } from "@/core/records/ids";
import { saveMediaFile } from "@/src/services/mediaFiles";
import { openAccountStore } from "@/src/storage/accountStore";
import { MemoryMediaStore } from "@/test/doubles/MemoryMediaStore";
import { createScreenRecords, resolvePath } from "@/test/fixtures/screens";

function createUser() {
  return { uid: randomUUID(), email: "ana@example.com", emailVerified: true };
}

function createAuth(currentUser) {
  const listeners = new Set();
  const subscribe = (listener) => {
    listeners.add(listener);
    listener(currentUser);
    return () => listeners.delete(listener);
  };
  return {
    currentUser,
    onAuthStateChanged: subscribe,
    onIdTokenChanged: subscribe,
    authStateReady: async () => {},
    signOut: async () => listeners.forEach((listener) => listener(null)),
  };
}

/** Answers the functions named in `handlers`. The others fail as they would without a connection. */
function createApi(handlers) {
  const callHandler = async ({ name }, input, onChunk) => {
    if (!handlers[name]) throw new AppError("network_unavailable");
    return handlers[name](input, onChunk);
  };
  return { call: callHandler, stream: callHandler };
}

async function renderAtPath(path, services) {
  Linking.getInitialURL.mockResolvedValue(`verbena://${path}`);
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export function renderSignedOutApp(path) {
  return renderAtPath(path, { auth: createAuth(null), api: createApi({}) });
}

export function renderAppWithoutProfile() {
  const sync = () => ({ records: [], cursors: {}, has_more: false, rejected_sequences: [] });
  return renderAtPath("", { auth: createAuth(createUser()), api: createApi({ sync }) });
}

/** Launches the whole app from a link, for a new account that holds `createScreenRecords`. */
export async function renderApp(path, handlers = {}) {
  const user = createUser();
  const store = await openAccountStore(user.uid);
  const recordIds = await store.write((transaction) => {
    transaction.create("profiles", deriveProfileId(user.uid), {
      native_lang: "en",
      target_lang: "es",
      level: "B1",
    });
    return createScreenRecords(transaction);
  });
  const mediaStore = new MemoryMediaStore();
  await saveMediaFile(store, mediaStore, "book.pdf", new Uint8Array(1));
  const getRefusal = async () => ({ state: "not_purchased" });
  const subscriptions = { getStatus: getRefusal, purchase: getRefusal, restore: getRefusal };

  await renderAtPath(resolvePath(path, recordIds), {
    auth: createAuth(user),
    api: createApi(handlers),
    mediaStore,
    subscriptions,
  });
  return { store, mediaStore };
}
