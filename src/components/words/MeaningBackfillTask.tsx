export function MeaningBackfillTask(): null {
  return null;
}
