export type Tutor = object;
