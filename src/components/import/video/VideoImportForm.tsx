export function VideoImportForm(): null {
  return null;
}
