export function createStandInExerciseGenerator(..._services: unknown[]): Record<string, never> {
  return {};
}
