export function createStandInTutor(..._services: unknown[]): Record<string, never> {
  return {};
}
