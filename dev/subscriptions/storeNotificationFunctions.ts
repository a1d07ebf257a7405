export function createStoreNotificationFunctions(..._services: unknown[]): Record<string, never> {
  return {};
}
