export function createModelTranscriber(..._services: unknown[]): Record<string, never> {
  return {};
}
