export function createStandInTranscriber(..._services: unknown[]): Record<string, never> {
  return {};
}
