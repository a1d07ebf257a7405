import { FIREBASE_OPTIONS, getPorts } from "@/dev/environment";

// Apart from the dev ports, so that tests can run while `npm run dev` is up.
const appPort = Number(process.env.VERBENA_TEST_PORT ?? 18081);

export const PORTS = {
  ...getPorts(appPort),
  model: appPort + 15,
  speech: appPort + 16,
  smtp: appPort + 17,
};

export const APP_URL = `http://127.0.0.1:${PORTS.app}`;
export const AUTH_URL = `http://127.0.0.1:${PORTS.auth}`;
export const SAMPLE_SITE_URL = `http://127.0.0.1:${PORTS.sampleSite}`;
export const FUNCTIONS_URL = `http://127.0.0.1:${PORTS.functions}/${FIREBASE_OPTIONS.projectId}/us-central1`;

/** The settings of the `release-*` functions. Each test starts the loopback server that it needs. */
export const FUNCTION_SETTINGS = {
  AI_BASE_URL: `http://127.0.0.1:${PORTS.model}/v1`,
  AI_MODEL: "test-model",
  AI_API_KEY: "test-ai-key",
  SPEECH_BASE_URL: `http://127.0.0.1:${PORTS.speech}/v1`,
  SPEECH_MODEL: "test-speech-model",
  SPEECH_API_KEY: "test-speech-key",
  SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
  MAIL_FROM: "Verbena <no-reply@verbena.test>",
  SAMPLE_SITE_URL,
};
