export function createAccountFunctions(..._services: unknown[]): Record<string, never> {
  return {};
}
