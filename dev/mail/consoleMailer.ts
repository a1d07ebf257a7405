export function createConsoleMailer(..._services: unknown[]): Record<string, never> {
  return {};
}
