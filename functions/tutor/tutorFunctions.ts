export function createTutorFunctions(..._services: unknown[]): Record<string, never> {
  return {};
}
