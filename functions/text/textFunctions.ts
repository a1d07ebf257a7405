export function createTextFunctions(..._services: unknown[]): Record<string, never> {
  return {};
}
