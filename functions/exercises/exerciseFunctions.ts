export function createExerciseFunctions(..._services: unknown[]): Record<string, never> {
  return {};
}
