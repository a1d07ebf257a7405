export function createModelDictionary(..._services: unknown[]): Record<string, never> {
  return {};
}
