export function createPublicVideoSites(..._services: unknown[]): never[] {
  return [];
}
