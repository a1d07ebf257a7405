export function createModelExerciseGenerator(..._services: unknown[]): Record<string, never> {
  return {};
}
