export function createLocalMediaStore(): undefined {
  return undefined;
}
