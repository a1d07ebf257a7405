export function createModelTutor(..._services: unknown[]): Record<string, never> {
  return {};
}
