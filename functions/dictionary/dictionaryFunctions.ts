export function createDictionaryFunctions(..._services: unknown[]): Record<string, never> {
  return {};
}
