export function createSmtpMailer(..._services: unknown[]): Record<string, never> {
  return {};
}
