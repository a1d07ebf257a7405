import { setImmediate } from "node:timers/promises";

import { deriveId, deriveWordId } from "@/core/records/ids";
import { recordWordReview } from "@/src/services/studyProgress";
import { MemoryStorage } from "@/test/doubles/MemoryStorage";
import { openMemoryStore, TEST_USER_ID } from "@/test/doubles/memoryStore";
import { MemorySyncServer, syncFully } from "@/test/doubles/MemorySyncServer";
import { createBookmark, createItem, createWord } from "@/test/fixtures/records";

export const TERMS = ["gato", "faro"];
const ITEM_ID = deriveId("item");
const STEP_DURATION_MS = 1000;

const getWordId = (term) => deriveWordId(TEST_USER_ID, "es", term);

export const EDITS = {
  saveWord: ({ transaction, term }) => createWord(transaction, term),
  deleteWord({ store, transaction, term }) {
    if (store.getRecord("words", getWordId(term))) transaction.delete("words", getWordId(term));
  },
  starWord: ({ transaction, term, stepIndex }) =>
    transaction.update("words", getWordId(term), { starred: stepIndex % 2 === 0 }),
  translateWord: ({ transaction, term, stepIndex }) =>
    transaction.update("words", getWordId(term), { translation: `step ${stepIndex}` }),
  reviewWord: ({ store, transaction, term, stepIndex }) =>
    recordWordReview(store, transaction, getWordId(term), stepIndex % 3 > 0),
  turnPage: ({ transaction, stepIndex }) =>
    transaction.update("libraryItems", ITEM_ID, { current_page: stepIndex }),
  addBookmark: ({ transaction, stepIndex }) =>
    createBookmark(transaction, ITEM_ID, 1, deriveId("bookmark", stepIndex)),
  deleteItem: ({ transaction }) => transaction.delete("libraryItems", ITEM_ID),
};

export const NETWORK_STEPS = {
  syncFully: (device, server) => syncFully(device.store, (request) => server.handleSync(request)),
  /** The response is lost unless `receiveResponse` follows before the next request or restart. */
  sendRequest(device, server) {
    const request = device.store.createSyncRequest();
    device.sentRequests.push(request);
    device.inFlight = { request, response: server.handleSync(request) };
  },
  async receiveResponse(device) {
    if (device.inFlight)
      await device.store.applySyncResponse(device.inFlight.request, device.inFlight.response);
    device.inFlight = undefined;
  },
  replayRequests: (device, server) =>
    device.sentRequests.forEach((request) => server.handleSync(request)),
  async restartApp(device) {
    device.inFlight = undefined;
    device.store = await openMemoryStore(device.storage, device.getTime);
  },
};

/** Runs a schedule, then syncs every device. Returns the final state and every change that was saved. */
export async function runSchedule({ clockSkews, steps }) {
  // A schedule is all microtasks, so a long run would starve the test runner without this.
  await setImmediate();
  let serverTime = Date.UTC(2027, 0, 1);
  const server = new MemorySyncServer(() => serverTime);
  const devices = clockSkews.map((skew) => ({
    storage: new MemoryStorage(),
    getTime: () => serverTime + skew,
    sentRequests: [],
  }));
  const syncAllDevices = async () => {
    for (const device of [...devices, ...devices]) {
      serverTime += STEP_DURATION_MS;
      await NETWORK_STEPS.syncFully(device, server);
    }
  };

  for (const device of devices) await NETWORK_STEPS.restartApp(device);
  await devices[0].store.write((transaction) => createItem(transaction, {}, ITEM_ID));
  await syncAllDevices();

  const savedChanges = [];
  for (const [stepIndex, { deviceIndex, name, term }] of steps.entries()) {
    serverTime += STEP_DURATION_MS;
    const device = devices[deviceIndex];
    if (name in NETWORK_STEPS) {
      await NETWORK_STEPS[name](device, server);
      continue;
    }
    await device.store.write((transaction) => {
      EDITS[name]({ store: device.store, transaction, term, stepIndex });
      for (const change of transaction.changes) {
        const seenRecord = device.store.getRecord(change.collection, change.id);
        if (seenRecord || change.kind === "create")
          savedChanges.push({ ...change, stepIndex, seenRecord });
      }
    });
  }
  await syncAllDevices();
  return { server, stores: devices.map(({ store }) => store), savedChanges };
}
