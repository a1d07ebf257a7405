import { inspect } from "node:util";

import * as logger from "firebase-functions/logger";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { createStandInServices } from "@/dev/serverServices";
import { createFunctions } from "@/functions/createFunctions";
import { createReleaseServices } from "@/functions/releaseServices";
import { sendJson, startLoopbackServer } from "@/test/doubles/loopbackServer";
import { FUNCTION_SETTINGS } from "@/test/harness/environment";

import { createInputsByFunction, LEARNER_TEXT } from "./functionTable";
import { createLearnerWithContent } from "./learnerWithContent";
import { callInProcess, createCallerAuth } from "../support/inProcessCalls";

vi.mock("firebase-functions/logger");

const LOG_METHODS = ["debug", "log", "info", "warn", "error"];
const SUBMITTED_CODE = "918273";
const SECRETS = [
  LEARNER_TEXT,
  SUBMITTED_CODE,
  "code is",
  "@example.com",
  FUNCTION_SETTINGS.AI_API_KEY,
  FUNCTION_SETTINGS.SPEECH_API_KEY,
];
const LEAKING_MESSAGE = SECRETS.join("\n");

beforeEach(() => {
  Object.entries(FUNCTION_SETTINGS).forEach(([name, value]) => vi.stubEnv(name, value));
  LOG_METHODS.forEach((method) => vi.spyOn(console, method).mockReturnValue());
  vi.clearAllMocks();
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

/** Calls every function once with `services`, and returns everything that was logged. */
async function collectLogs(services) {
  const functions = createFunctions(services);
  const learner = await createLearnerWithContent(LEARNER_TEXT);
  const auth = createCallerAuth(learner.userId);
  const { deleteAccount, ...inputs } = createInputsByFunction({ ...learner, code: SUBMITTED_CODE });

  for (const [name, input] of [...Object.entries(inputs), ["deleteAccount", deleteAccount]]) {
    await callInProcess(functions[name], input, { auth }).catch(() => undefined);
  }
  const logMethods = LOG_METHODS.flatMap((method) => [logger[method], console[method]]);
  const entries = logMethods.flatMap(({ mock }) => mock.calls);
  return inspect(entries, { depth: null, maxArrayLength: null, maxStringLength: null });
}

function findSecrets(logText) {
  return SECRETS.filter((secret) => logText.includes(secret));
}

test("logs hold no secrets while the services work", async () => {
  const logText = await collectLogs({ ...createStandInServices(), mailer: { send: vi.fn() } });

  expect(findSecrets(logText)).toEqual([]);
});

test("logs hold no secrets when a service throws an error that quotes them", async () => {
  const throwLeakingError = () => {
    throw Object.assign(new Error(LEAKING_MESSAGE), { body: LEAKING_MESSAGE });
  };
  const service = new Proxy({}, { get: () => async () => throwLeakingError() });

  const logText = await collectLogs({
    mailer: service,
    tutor: service,
    transcriber: service,
    dictionary: service,
    exerciseGenerator: service,
    videoSites: [{ acceptsLink: throwLeakingError }],
  });

  expect(logText).toContain("Function chat failed");
  expect(findSecrets(logText)).toEqual([]);
});

test("logs hold no secrets when the AI server's error response quotes them", async () => {
  const server = await startLoopbackServer(0, async (_request, response) =>
    sendJson(response, 401, { error: { message: LEAKING_MESSAGE, code: LEAKING_MESSAGE } }),
  );
  onTestFinished(() => server.close());
  vi.stubEnv("AI_BASE_URL", server.baseUrl);
  vi.stubEnv("SPEECH_BASE_URL", server.baseUrl);

  const services = { ...createReleaseServices(), mailer: { send: vi.fn() }, videoSites: [] };
  const logText = await collectLogs(services);

  expect(logText).toContain("httpStatus: 401");
  expect(findSecrets(logText)).toEqual([]);
});
