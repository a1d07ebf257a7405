export function createPdfFunctions(..._services: unknown[]): Record<string, never> {
  return {};
}
