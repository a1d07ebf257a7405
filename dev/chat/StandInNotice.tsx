export function StandInNotice(): null {
  return null;
}
