export function createLocalSubscriptions(..._services: unknown[]): undefined {
  return undefined;
}
