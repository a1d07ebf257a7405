export type Dictionary = object;
