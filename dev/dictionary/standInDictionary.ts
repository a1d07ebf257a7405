export function createStandInDictionary(..._services: unknown[]): Record<string, never> {
  return {};
}
