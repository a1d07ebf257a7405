export function createVideoFunctions(..._services: unknown[]): Record<string, never> {
  return {};
}
