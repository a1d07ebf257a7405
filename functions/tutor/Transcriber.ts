export type Transcriber = object;
