/** Holds original files, such as imported PDFs. An entry point may inject an implementation. */
export type MediaStore = {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the store does not hold `key`. */
  get(key: string): Promise<Uint8Array | null>;
  delete(key: string): Promise<void>;
  /** Resolves to a URI that a viewer can open, or null if the store does not hold `key`. */
  url(key: string): Promise<string | null>;
};
