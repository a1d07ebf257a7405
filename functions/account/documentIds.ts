import { createHash } from "node:crypto";

/** Keys a document by an email or IP address without storing that address. */
export function hashDocumentId(key: string): string {
  return createHash("sha256").update(key).digest("hex");
}
