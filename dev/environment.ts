/** The `demo-` prefix makes the Firebase tools refuse to reach any real project. */
export const FIREBASE_OPTIONS = { projectId: "demo-verbena", apiKey: "demo-api-key" };

export const DEFAULT_APP_PORT = 8081;

const SERVICE_NAMES = [
  "app",
  "auth",
  "functions",
  "firestore",
  "sampleSite",
  "firestoreWebSocket",
  "hub",
  "logging",
  "eventarc",
  "tasks",
] as const;

export type Ports = Record<(typeof SERVICE_NAMES)[number], number>;

/** Services listen on consecutive ports, so that the app finds them from its own address. */
export function getPorts(appPort: number): Ports {
  return Object.fromEntries(SERVICE_NAMES.map((name, offset) => [name, appPort + offset])) as Ports;
}
