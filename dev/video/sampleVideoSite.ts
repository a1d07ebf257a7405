export function createSampleVideoSite(..._services: unknown[]): Record<string, never> {
  return {};
}
